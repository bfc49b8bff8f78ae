import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createI18n } from '../../src/i18n/createI18n';

const TRANSLATORS = [createI18n('en').t, createI18n('zh-Hans').t];

/** Returns the text of each of `keys` in every language, because the walk also changes the language. */
export function translateKeys(...keys) {
  return keys.flatMap((key) => TRANSLATORS.map((t) => t(key)));
}

function isHidden({ props }) {
  return (
    props['aria-hidden'] ||
    props.accessibilityElementsHidden ||
    StyleSheet.flatten(props.style)?.display === 'none'
  );
}

function getControlRole({ type, props }) {
  if (type === 'TextInput') return 'textbox';
  if (props.testID === 'map') return 'map';
  const isPressable = props.onClick !== undefined && props.accessible && !props.accessibilityState?.disabled;
  return isPressable ? props.role : undefined;
}

function readElement(element, controls) {
  if (typeof element === 'string') return [element];
  if (isHidden(element)) return [];
  const texts = element.children.flatMap((child) => readElement(child, controls));
  const role = getControlRole(element);
  const label = element.props['aria-label'] ?? element.props.accessibilityLabel ?? texts[0] ?? '';
  if (role) controls.push({ element, role, label, texts });
  return texts;
}

/** Returns the visible texts and enabled controls in one traversal. Role queries are too slow to run per action. */
export function readScreen() {
  const controls = [];
  const texts = readElement(screen.container, controls);
  return { controls, texts };
}
