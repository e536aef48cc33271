export default {
  errors: {
    invalid_input: "Revisa algunos campos.",
    malformed_request: "No se pudo leer la solicitud.",
    unsupported_type: "Aquí no se acepta este tipo de contenido.",
    not_signed_in: "Inicia sesión.",
    not_allowed: "No puedes hacer eso.",
    not_found: "No lo encontramos.",
    wrong_state: "Ahora no es posible: {{state}}.",
    key_reused: "Esta Idempotency-Key ya se usó con otro contenido.",
    too_large: "Es demasiado grande.",
    too_fast: "Demasiados intentos. Espera un poco y vuelve a probar.",
    server_fault: "Algo falló de nuestro lado. Vuelve a intentarlo.",
    database_unavailable: "La base de datos no responde.",
    not_your_act: "No representas a este artista.",
    owner_only: "Solo puede hacerlo el titular del perfil.",
  },
  validation: {
    nothingToChange: "Indica al menos un cambio.",
    unknownUpload: "Una de estas fotos no la subiste tú. Añádela de nuevo.",
  },
};
