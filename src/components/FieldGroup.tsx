import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@util/theme';

import FieldLabel from './FieldLabel';

interface FieldGroupProps extends ComponentProps<typeof FieldLabel> {
    children: ReactNode;
}

export default function FieldGroup({ children, ...labelProps }: FieldGroupProps): ReactElement {
    return (
        <View style={styles.group}>
            <FieldLabel {...labelProps} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: SPACING.s },
});
