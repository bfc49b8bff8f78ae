import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../../platform/PlatformContext';
import { Banner, Button, Column, IconButton, ProgressBar, Row, Text, useTheme } from '../../../ui';
import type { ImageExport } from './useImageExport';

/** The message after a failed export, or nothing. */
export function ImageExportProblem({
  imageExport: { state, startExport },
}: {
  imageExport: ImageExport;
}): ReactElement | null {
  const { t } = useTranslation();
  const { device } = usePlatform();
  if (state.status !== 'failed') return null;
  if (state.problem === 'libraryDenied') {
    return (
      <Banner
        tone="warning"
        icon={ImageOff}
        message={t('common.images.libraryDenied')}
        actions={[{ label: t('common.openSettings'), onPress: device.openSystemSettings }]}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message={t(state.problem === 'diskFull' ? 'common.errors.diskFull' : `common.images.${state.problem}`)}
      actions={[{ label: t('common.tryAgain'), onPress: () => startExport(state.destination) }]}
    />
  );
}

interface ImageExportControlsProps {
  imageExport: ImageExport;
  shareLabel: string;
  disabled: boolean;
}

/** Save and Share, replaced by the progress and Cancel during an export. */
export function ImageExportControls({
  imageExport: { state, startExport, cancelExport },
  shareLabel,
  disabled,
}: ImageExportControlsProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();

  if (state.status === 'rendering') {
    const { completedCount, pageCount } = state;
    const label = t('common.images.progress', {
      number: Math.min(completedCount + 1, pageCount),
      total: pageCount,
    });
    return (
      <Row gap={16}>
        <Column fill gap={8}>
          <Text variant="label" strong maxScale={1.3}>
            {label}
          </Text>
          <ProgressBar label={label} fraction={completedCount / pageCount} />
        </Column>
        <Button variant="secondary" label={t('common.cancel')} onPress={cancelExport} />
      </Row>
    );
  }
  const saveProps = {
    icon: Download,
    label: t('common.save'),
    disabled,
    onPress: () => startExport('library'),
  };
  return (
    <Row gap={12}>
      {isLargeText ? <IconButton {...saveProps} /> : <Button variant="secondary" {...saveProps} />}
      <Column fill>
        <Button
          icon={isLargeText ? undefined : Share}
          label={shareLabel}
          disabled={disabled}
          onPress={() => startExport('share')}
        />
      </Column>
    </Row>
  );
}
