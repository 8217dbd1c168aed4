import { ActivityIndicator } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACE, themedStyles, useColors } from './theme';
import { Touchable } from './Touchable';

export function Button({ label, icon, primary = false, busy = false, style, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const tone = primary ? 'panel' : 'pen';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      filled={primary}
      style={[styles.button, primary && styles.primary, style]}
      {...props}
    >
      {busy && <ActivityIndicator color={colors[tone]} />}
      {icon && <Icon name={icon} tone={tone} />}
      <Text variant="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A `captioned` one shows its label under the icon. */
export function IconButton({ label, icon, captioned = false, busy = false, ...props }) {
  const styles = useStyles();
  const { pen } = useColors();
  const size = captioned ? 22 : 24;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      style={[styles.icon, captioned && styles.captioned]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={pen} style={{ height: size }} />
      ) : (
        <Icon name={icon} size={size} tone="pen" />
      )}
      {captioned && (
        <Text variant="tab" tone="pen">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    maxWidth: '100%',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.pen,
  },
  primary: { backgroundColor: colors.pen },
  label: { flexShrink: 1, textAlign: 'center' },
  icon: { alignItems: 'center' },
  captioned: { paddingHorizontal: SPACE.s },
}));
