import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Icon } from '../ui/icon/Icon';
import { ListGroup } from '../ui/list-group/ListGroup';
import { ListRow } from '../ui/list-row/ListRow';
import { Sheet } from '../ui/sheet/Sheet';
import { Text } from '../ui/text/Text';
import { Touchable } from '../ui/touchable/Touchable';

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  title: string;
  description?: string;
  options: readonly Value[];
  value: Value;
  formatOption: (option: Value) => string;
  onChange: (value: Value) => void;
}

/** A settings row that shows its value and opens a sheet to choose another. */
export function ChoiceRow<Value extends string | number>({
  icon,
  title,
  description,
  options,
  value,
  formatOption,
  onChange,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={formatOption(value)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        {description !== undefined && <Text color="textSecondary">{description}</Text>}
        <View role="radiogroup" aria-label={title}>
          <ListGroup>
            {options.map((option) => (
              <Touchable
                key={option}
                role="radio"
                aria-checked={option === value}
                feedback="highlight"
                onPress={() => selectOption(option)}
                style={styles.option}
              >
                <Text weight={option === value ? 'semibold' : 'medium'} style={styles.label}>
                  {formatOption(option)}
                </Text>
                {option === value && <Icon icon={Check} color="accent" />}
              </Touchable>
            ))}
          </ListGroup>
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
