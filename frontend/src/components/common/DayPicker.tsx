import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lazyComponent } from './lazyComponent';

const MonthCalendar = lazyComponent(() => import('./MonthCalendar'));

/** Keeps a month's room while the calendar loads, so that the button below it does not move under a thumb. */
export function DayPicker(props: ComponentProps<typeof MonthCalendar>): ReactElement {
  return (
    <View style={styles.room}>
      <MonthCalendar {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ room: { minHeight: 310 } });
