/* Phones have overlay scroll bars, and text fields draw their own focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

body {
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

/* On a phone, a multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}
