export default {
  errors: {
    too_many_invitations: "Un evento puede tener {{max}} invitaciones como máximo.",
    too_many_blocked_ranges: "Un artista puede bloquear {{max}} periodos distintos como máximo.",
  },
  notifications: {
    matches: {
      found: {
        title_zero: "Nuevo evento para {{act}}: {{title}}",
        title_one: "Nuevo evento para {{act}} y un artista más: {{title}}",
        title_other: "Nuevo evento para {{act}} y {{count}} artistas más: {{title}}",
        body: "Puntuación: {{score}}. {{city}}, {{startAt, moment}}, hasta {{budget, money}}.",
      },
      invited: {
        title: "{{actor}} invita a {{act}} a enviar una propuesta",
        body: "{{title}}. El plazo termina el {{deadline, moment}}.",
      },
    },
  },
};
