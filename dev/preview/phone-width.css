/* In a wide window the app keeps a phone's width. The transform holds its sheets to that width too. */
body {
  max-width: 430px;
  margin-inline: auto !important;
  transform: translateZ(0);
}

input {
  outline: none;
}
