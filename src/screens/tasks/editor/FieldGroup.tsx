import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import FieldLabel from '@components/FieldLabel';
import { SPACING } from '@util/theme';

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
