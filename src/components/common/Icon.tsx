import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { useDirection } from '../../hooks/useLayout';
import { useTheme } from '../../store/ThemeContext';

export type IconName = MaterialDesignIconsIconName;

const DIRECTIONAL_ICON = /-(left|right)$|^(send|logout|login|undo|bullhorn)/;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative glyph. One that points along the line of text mirrors with the language. */
export function Icon({ name, color = 'text', size = 22 }: IconProps) {
  const { colors } = useTheme();
  const glyph = (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
  return DIRECTIONAL_ICON.test(name) ? (
    <DirectionalView>{glyph}</DirectionalView>
  ) : (
    glyph
  );
}

function DirectionalView({ children }: PropsWithChildren) {
  const scaleX = useDirection() === 'rtl' ? -1 : 1;
  return <View style={{ transform: [{ scaleX }] }}>{children}</View>;
}
