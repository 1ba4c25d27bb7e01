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

/* react-native-web draws an outdated switch; these rules give it a phone's shape. */
div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;
}
div:has(> input[role='switch']) > div:first-child {
  height: 100%;
  border-radius: 15px !important;
}
div:has(> input[role='switch']) > div:nth-child(2) {
  position: absolute;
  top: 3px;
  left: 3px;
  width: 24px !important;
  height: 24px !important;
  margin: 0 !important;
  background: #fff !important;
  box-shadow: none !important;
}
div:has(> input[role='switch']:checked) > div:nth-child(2) {
  left: 23px;
}

/* A covered screen keeps its size, as on a phone. At zero size, its list would render every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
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
