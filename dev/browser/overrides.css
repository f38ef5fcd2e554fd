/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* expo-camera mirrors a camera that does not report its direction, such as Chromium's fake one. */
video {
  transform: none !important;
}
