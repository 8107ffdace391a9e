import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../../styles/tokens';
import { IconButton } from '../icon-button/IconButton';
import { IconTile } from '../icon-tile/IconTile';
import { Sheet } from '../sheet/Sheet';
import { Text } from '../text/Text';

interface InfoButtonProps {
  title: string;
  /** The explanation; a blank line separates paragraphs. */
  body: string;
}

const ICON_SIZE = 14;

/** Opens an explanation in a sheet. It takes only its icon's space in the layout. */
export function InfoButton({ title, body }: InfoButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Info}
        size={ICON_SIZE}
        label={t('about', { topic: title })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        leading={<IconTile icon={Info} tone="accent" size={40} />}
      >
        {body.split('\n\n').map((paragraph) => (
          <Text key={paragraph} color="textSecondary">
            {paragraph}
          </Text>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { margin: (ICON_SIZE - MIN_TOUCH_SIZE) / 2, zIndex: 1 },
});
