/* The navigators ask for the computer's own font. */
[style*='system-ui'] {
  font-family: Roboto, sans-serif !important;
}

/* A field draws its own focus ring. */
input,
textarea {
  outline: none;
}

/* Scroll bars take no width on a phone. */
* {
  scrollbar-width: none;
}

/* In a desktop window, the app keeps a phone's width. */
@media (min-width: 600px) {
  body {
    background: #858c99 !important;
  }

  #root {
    position: relative;
    width: 430px;
    margin: 0 auto;
    overflow: hidden;
  }
}
