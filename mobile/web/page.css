/* A build swaps this font for one that holds only the icons in use. */
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  /* A pull on a list syncs; it must not reload the page. */
  overscroll-behavior: none;
}

#root {
  display: flex;
}

/* Browsers would draw each of these in blue. */
* {
  -webkit-tap-highlight-color: transparent;
}

a {
  color: inherit;
}

::selection {
  background: rgb(128 128 128 / 35%);
}

:focus-visible {
  outline-color: #767676;
}

/* Each field shows its focus in another way than a ring. */
input:focus-visible {
  outline: 0;
}

input:autofill {
  background-clip: text;
}
