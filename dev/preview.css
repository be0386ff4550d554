/* A phone draws no focus outline. The app marks the focused field with its border. */
input:focus,
textarea:focus {
  outline: none;
}
