import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';

import { urlParameters } from './previewControls';

const PAGE_STYLES = `
html { color-scheme: light dark; }
html, body, #root { height: 100%; margin: 0; overflow: hidden; }
#root { display: flex; }
#root input, #root textarea { outline: none; }
#root svg { position: relative; }
#root svg text[font-family="System"] { font-family: system-ui, sans-serif; }

/* An iOS switch in place of react-native-web's Material one. */
div:has(> input[role="switch"]) { width: 51px !important; height: 31px !important; }
div:has(> input[role="switch"]) > div:nth-child(1) { height: 31px !important; border-radius: 16px !important; }
div:has(> input[role="switch"]) > div:nth-child(2) { width: 27px !important; height: 27px !important; margin: 2px 0 0 2px !important; background: white !important; }
div:has(> input[role="switch"]:checked) > div:nth-child(2) { margin-left: -29px !important; }

input[type="datetime-local"] { box-sizing: border-box; height: 44px; max-width: 100%; padding: 0 12px; border: 0; border-radius: 10px; font: 16px system-ui; background: light-dark(#eeeef0, #34323f); }

dialog { width: 270px; padding: 20px 0 0; border: 0; border-radius: 14px; text-align: center; font: 13px/1.35 system-ui; background: light-dark(#f2f2f2, #2c2c2e); }
dialog::backdrop { background: rgba(0, 0, 0, 0.3); }
dialog h2 { margin: 0 16px 4px; font-size: 17px; }
dialog p { margin: 0 16px 18px; }
dialog button { width: 50%; min-height: 44px; border: 0; border-top: 1px solid #8884; outline: none; font: 16px system-ui; color: light-dark(#0060d0, #5aacff); background: none; vertical-align: top; }
dialog button.destructive { color: light-dark(#d00014, #ff8078); }
`;

type RenderFunction = (props: TextProps, ref: unknown) => unknown;

/** Imitates Dynamic Type, which a browser lacks, for `?fontScale=2`. */
function applyFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  for (const component of [Text, TextInput] as unknown as { render: RenderFunction }[]) {
    const { render } = component;
    component.render = (props, ref) => {
      const { fontSize = 14, lineHeight }: TextStyle = StyleSheet.flatten(props.style) ?? {};
      const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
      const scaledStyle = {
        fontSize: fontSize * scale,
        lineHeight: lineHeight && lineHeight * scale,
      };
      return render({ ...props, style: [props.style, scaledStyle] }, ref);
    };
  }
}

export function applyBrowserFixes(): void {
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PAGE_STYLES }),
  );

  // react-native-web has only the older name of this function, and the bottom sheet calls it.
  const inputState = TextInput.State as unknown as Record<string, unknown>;
  inputState.currentlyFocusedInput = inputState.currentlyFocusedField;

  const fontScale = Number(urlParameters.get('fontScale') ?? 1);
  if (fontScale !== 1) applyFontScale(fontScale);
}
