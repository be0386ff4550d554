/* A phone draws no focus outline. The app marks the focused field with its border. */
input:focus,
textarea:focus {
  outline: none;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
