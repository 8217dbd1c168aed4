import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from './announce';
import { Headline, HeadlineFigure, Meaning, Qualifiers } from './Headline';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { SPACE, themedStyles, useColors, useTextScale } from './theme';
import { Touchable } from './Touchable';

// A tile opens its detail and is read out as `sentence`. With `error` it is grey and its message retries.
// Loading, current, stale or failed, it keeps its height, so that nothing moves under a finger.

const UNAVAILABLE = 'Unavailable – tap to retry';
/** With less room than this beside the failure's message, the value goes under it. */
const VALUE_PX = 124;
/** On a screen narrower than this, the value's time is shortened to fit beside that message. */
const ROOMY_SCREEN_PX = 385;

function Title({ title, icon, loading, opens = true }) {
  const styles = useStyles();
  const { muted } = useColors();
  return (
    <View style={styles.title}>
      <View style={styles.icon}>
        {loading ? (
          <ActivityIndicator color={muted} style={styles.spinner} />
        ) : (
          <Icon name={icon} size={16} tone="muted" />
        )}
      </View>
      <Text variant="label" tone="muted" style={styles.shrink}>
        {title}
      </Text>
      {opens && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={16} tone="pen" />
        </View>
      )}
    </View>
  );
}

function Retry({ title, error, onRetry, style, before, after }) {
  useAnnouncement(`${title} is unavailable`);
  return (
    <Touchable aria-label={`${title}: ${UNAVAILABLE}. ${error}`} style={style} onPress={onRetry}>
      {before}
      <Text variant="badge" tone="pen">
        {UNAVAILABLE}
      </Text>
      {after}
    </Touchable>
  );
}

/** One line, which shares the tile's second with a failure's message. */
function BriefQualifiers({ headline: { note, estimated, stale } }) {
  const isRoomy = useWindowDimensions().width >= ROOMY_SCREEN_PX;
  const words = [
    isRoomy ? note : note.replace(/^as of /, ''),
    estimated && (isRoomy ? 'estimated' : 'est.'),
    stale && 'Stale',
  ];
  return (
    <Text
      variant="fine"
      tone="muted"
      numberOfLines={useTextScale() > 1 ? undefined : 1}
      style={useStyles().brief}
    >
      {words.filter(Boolean).join(' · ')}
    </Text>
  );
}

/** Two lines, over any `children`. */
export function RowTile({ testID, headline, sentence, onOpen, children, ...state }) {
  const styles = useStyles();
  const flexBasis = VALUE_PX * useTextScale();
  const figure = <HeadlineFigure headline={headline} variant="row" />;
  const picture = children && <View style={styles.picture}>{children}</View>;
  if (state.error) {
    return (
      <View testID={testID} style={[styles.tile, styles.failed]}>
        <View style={styles.halves}>
          <Retry
            {...state}
            style={[styles.body, styles.leftHalf]}
            before={
              <View style={styles.firstLine}>
                <Title {...state} opens={false} />
              </View>
            }
          />
          <Touchable
            aria-label={sentence}
            style={[styles.body, styles.rightHalf, { flexBasis }]}
            onPress={onOpen}
          >
            {figure}
            <BriefQualifiers headline={headline} />
          </Touchable>
        </View>
        {picture && (
          <Touchable
            accessible={false}
            aria-hidden
            tabIndex={-1}
            style={[styles.body, styles.under]}
            onPress={onOpen}
          >
            {picture}
          </Touchable>
        )}
      </View>
    );
  }
  return (
    <View testID={testID} style={styles.tile}>
      <Touchable aria-label={sentence} style={styles.body} onPress={onOpen}>
        <Row spread>
          <Title {...state} />
          {figure}
        </Row>
        <Row spread>
          <Qualifiers headline={headline} />
          <Meaning headline={headline} />
        </Row>
        {picture}
      </Touchable>
    </View>
  );
}

/**
 * The large tile, with a `remark` beside its title.
 * `caption` stands over `children`, a picture `pictureHeightPx` tall whose place a failure takes.
 */
export function HeroTile({
  testID,
  headline,
  age,
  sentence,
  remark,
  caption,
  pictureHeightPx,
  onOpen,
  children,
  ...state
}) {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.tile, state.error && styles.failed]}>
      <Touchable aria-label={sentence} style={[styles.body, styles.hero]} onPress={onOpen}>
        <Row spread>
          <Title {...state} />
          {remark}
        </Row>
        <Headline headline={headline} age={age} variant="hero" />
        <View style={styles.caption}>{caption}</View>
        {!state.error && children}
      </Touchable>
      {state.error && (
        <Retry
          {...state}
          style={[styles.body, styles.retryBand, { minHeight: pictureHeightPx }]}
          after={
            <Text variant="note" tone="muted">
              {state.error}
            </Text>
          }
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  tile: { backgroundColor: colors.panel, borderColor: colors.rule, borderWidth: 1 },
  failed: { backgroundColor: colors.paper },
  body: { paddingHorizontal: 10, paddingVertical: 7 },
  hero: { paddingTop: SPACE.s },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  icon: { width: 16, height: 16, alignItems: 'center', justifyContent: 'center' },
  chevron: { marginLeft: -6, marginRight: -4 },
  spinner: { transform: [{ scale: 0.7 }] },
  shrink: { flexShrink: 1 },
  picture: { marginTop: SPACE.xs },
  caption: { marginVertical: SPACE.xs },
  halves: { flexDirection: 'row', flexWrap: 'wrap' },
  firstLine: { flexGrow: 1, justifyContent: 'center' },
  rightHalf: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end', paddingLeft: 0 },
  leftHalf: { paddingRight: SPACE.xs },
  brief: { textAlign: 'right', marginTop: 2 },
  under: { paddingTop: 0, marginTop: -7 },
  retryBand: { borderTopWidth: 1, borderTopColor: colors.rule },
}));
