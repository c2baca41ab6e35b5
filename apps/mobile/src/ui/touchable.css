[data-touchable]:active:not([aria-disabled='true']) {
  /* `opacity.pressed` of the tokens. */
  opacity: 0.65;
}
