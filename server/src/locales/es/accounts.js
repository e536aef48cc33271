export default {
  errors: {
    email_taken: "Ya existe una cuenta con este correo.",
    wrong_credentials: "El correo y la contraseña no coinciden.",
    onboarding_needed: "Primero elige un rol.",
    already_onboarded: "Esta cuenta ya tiene un rol.",
  },
};
