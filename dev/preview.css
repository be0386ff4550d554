/* A phone draws no focus outline. The app marks the focused field with its border. */
input:focus,
textarea:focus {
  outline: none;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* Yoga has no automatic minimum size, so a phone breaks a long word where CSS would let it overflow. */
:where([dir='auto']) {
  min-width: 0;
}

/* Tailwind's reset colors an empty input light gray, which axe measures instead of placeholderTextColor. */
:placeholder-shown {
  color: var(--placeholderTextColor) !important;
}

/* Focusing a control in a sheet that is still sliding in would scroll its container and leave a gap under it. */
[aria-modal] [style*='overflow: hidden'] {
  overflow: clip !important;
}
