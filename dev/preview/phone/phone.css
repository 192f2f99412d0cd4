/* react-native-web paints a switch's thumb teal, where iOS and Android paint it white. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}
