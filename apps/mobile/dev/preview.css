/* Horizontal touch gestures go to the pager instead of the browser. */
#root {
  touch-action: pan-y;
}

/* A phone overlays its scrollbars. */
* {
  scrollbar-width: none;
}

/* A desktop window shows the app at the width of a large phone. */
@media (min-width: 600px) {
  body {
    background: #dce6d1;
  }

  #root {
    width: 430px;
    margin: 0 auto;
    overflow: hidden;
  }
}
