:root {
  color-scheme: light dark;
}

/* Korean breaks between words; a word that is wider than its line still breaks. */
body {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  word-break: keep-all;
}

/* html2canvas measures text against an inline image, which Tailwind's reset makes a block. */
body img {
  display: inline-block;
}
