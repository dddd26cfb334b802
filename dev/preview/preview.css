@font-face {
  font-family: "Inter-Regular";
  src: url("../../src/assets/fonts/Inter-Regular.ttf");
}

@font-face {
  font-family: "Inter-Medium";
  src: url("../../src/assets/fonts/Inter-Medium.ttf");
}

@font-face {
  font-family: "Inter-SemiBold";
  src: url("../../src/assets/fonts/Inter-SemiBold.ttf");
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: #3a3e46;
}

/* On a desktop, the app keeps the width of a large phone. */
#root {
  display: flex;
  max-width: 430px;
  margin: 0 auto;
}
