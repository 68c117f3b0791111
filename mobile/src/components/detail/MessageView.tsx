import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createMessageSource } from '../../api/audioSources';
import type { MessageDetail } from '../../api/messages';
import { useRights } from '../../hooks/me';
import { useCaller } from '../../hooks/useCaller';
import { useDialler } from '../../hooks/useDialler';
import { usePlayback } from '../../hooks/usePlayback';
import { createThemedStyles } from '../../theme';
import { formatDateTime } from '../../utils/date';
import { isDialableNumber } from '../../utils/phoneNumber';
import { CallerHeading } from '../caller/CallerHeading';
import { ExpiredBanner } from '../ExpiredBanner';
import { OfflineBanner } from '../OfflineBanner';
import { PlayerCard } from '../player/PlayerCard';
import { Button, IconButton, Screen, ScreenHeader, useIsShortScreen } from '../ui';
import { MessageActions } from './MessageActions';
import { ShareMessageButton } from './ShareMessageButton';
import { TranscriptCard } from './TranscriptCard';
import { useTranscriptScroll, type ScrollEvent } from './useTranscriptScroll';

const PLAYER_CHILD_INDEX = 1;

interface MessageViewProps {
  message: MessageDetail;
  /** When `message` was last fetched. */
  updatedAt: number;
}

export function MessageView({ message, updatedAt }: MessageViewProps) {
  const { t } = useTranslation('detail');
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const { isActive } = useRights();
  const { dial } = useDialler();
  const caller = useCaller(message);
  const playback = usePlayback(createMessageSource(message));
  const scroll = useTranscriptScroll();
  const [headingHeight, setHeadingHeight] = useState(Infinity);
  // Once the heading has scrolled away, the caller's name replaces the history button.
  const [hasHeaderTitle, setHasHeaderTitle] = useState(false);
  const { number, displayName } = caller;

  function handleScroll(event: ScrollEvent) {
    scroll.handleScroll(event);
    setHasHeaderTitle(event.nativeEvent.contentOffset.y >= headingHeight);
  }

  const header = (
    <ScreenHeader
      title={hasHeaderTitle ? displayName : undefined}
      onBack={navigation.goBack}
      actions={
        <>
          {number !== null && !hasHeaderTitle && (
            <IconButton
              icon="history"
              label={t('actions.history')}
              onPress={() => navigation.navigate('CallerHistory', { number })}
            />
          )}
          <ShareMessageButton message={message} callerName={displayName} />
        </>
      }
    />
  );
  const actions = isActive && <MessageActions message={message} />;
  const footerActions = !isShortScreen && actions;
  const callBackButton = number !== null && isDialableNumber(number) && (
    <Button icon="phone" label={t('actions.callBack')} onPress={() => dial(number)} />
  );
  const footer = (footerActions || callBackButton) && (
    <View style={styles.footer}>
      {footerActions}
      {callBackButton}
    </View>
  );

  return (
    <Screen scrollable={false} header={header} footer={footer}>
      <View ref={scroll.viewportRef} collapsable={false} style={styles.viewport}>
        <ScrollView
          ref={scroll.scrollViewRef}
          contentContainerStyle={!footer && { paddingBottom: insets.bottom }}
          stickyHeaderIndices={[PLAYER_CHILD_INDEX]}
          scrollEventThrottle={16}
          onScroll={handleScroll}
          onScrollBeginDrag={scroll.handleDragStart}
          onScrollEndDrag={scroll.handleDragEnd}
        >
          <View style={styles.section}>
            <View onLayout={({ nativeEvent }) => setHeadingHeight(nativeEvent.layout.height)}>
              <CallerHeading caller={caller} detail={formatDateTime(message.started_at)} />
            </View>
            <OfflineBanner updatedAt={updatedAt} />
            <ExpiredBanner message={t('expired')} />
          </View>
          <View
            onLayout={scroll.handlePlayerLayout}
            style={[styles.player, hasHeaderTitle && styles.stickyPlayer]}
          >
            <PlayerCard message={message} playback={playback} />
          </View>
          <View style={[styles.section, styles.transcriptSection]}>
            <TranscriptCard
              message={message}
              playback={playback}
              onCurrentWordChange={scroll.scrollToWord}
            />
            {isShortScreen && actions}
          </View>
        </ScrollView>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  viewport: { flex: 1 },
  section: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
  transcriptSection: { paddingBottom: spacing.lg },
  // The background hides the scrolled transcript behind the card's top corners.
  player: {
    marginHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.background,
  },
  // A shadow separates the player from the transcript without the layout shift of a border.
  stickyPlayer: { boxShadow: `0 2px 0 ${colors.border}` },
  footer: { gap: spacing.md },
}));
