/*
 * A phone keeps the layout of a covered screen. In a browser the navigators give it `display: none`, in which FlashList
 * measures every row as 0 px high and mounts them all.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone draws no focus ring. InputBox shows the focus on its own border. */
input,
textarea {
  outline: none;
}
