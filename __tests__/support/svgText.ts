/** Returns the text that react-native-svg draws inside `element`, one string per line. */
export function getSvgTexts(element) {
  return element
    .findAll(node => node.type === 'RNSVGTSpan')
    .map(node => node.props.content);
}
