/* React Native's defaults, for bare elements: they skip the work that react-native-web's components do for each one. */
:where(.box) {
  position: relative;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.plain-button) {
  text-align: start;
  touch-action: manipulation;
}

:where(.plain-text) {
  position: relative;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.one-line, .few-lines) {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
}

:where(.one-line) {
  white-space: nowrap;
}

:where(.few-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}
