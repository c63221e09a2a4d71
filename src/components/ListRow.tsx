import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import { type ColorName, SPACING } from '@util/theme';

import AppText from './AppText';
import Icon from './Icon';
import SelectionMark, { type Selection } from './SelectionMark';
import Touchable from './Touchable';

interface ListRowProps {
    title: string;
    titleColor?: ColorName;
    /** A string is shown as muted text. */
    subtitle?: ReactNode;
    leading?: ReactNode;
    trailing?: ReactNode;
    onPress?(): void;
    /** Replaces the row's text for screen readers. */
    accessibilityLabel?: string;
    /** Makes the row a radio button or checkbox. */
    selection?: Selection;
    hasChevron?: boolean;
    hasSeparator?: boolean;
    isDisabled?: boolean;
}

/** The flat row of every list. Its separator starts at the text. */
export default function ListRow(props: ListRowProps): ReactElement {
    const {
        title,
        titleColor,
        subtitle,
        leading,
        trailing,
        onPress,
        selection,
        hasChevron,
        hasSeparator = true,
    } = props;
    const colors = useColors();
    const content = (
        <>
            {leading && <View style={styles.leading}>{leading}</View>}
            <View style={[styles.body, hasSeparator && { borderBottomColor: colors.border }]}>
                <View style={styles.texts}>
                    <AppText weight='semibold' color={titleColor} numberOfLines={2}>
                        {title}
                    </AppText>
                    {typeof subtitle === 'string' ? (
                        <AppText variant='label' color='muted' numberOfLines={2}>
                            {subtitle}
                        </AppText>
                    ) : (
                        subtitle
                    )}
                </View>
                {trailing}
                {selection && <SelectionMark {...selection} />}
                {hasChevron && <Icon source='chevron-forward' color={colors.muted} size={20} />}
            </View>
        </>
    );

    if (!onPress) return <View style={styles.row}>{content}</View>;
    return (
        <Touchable
            role={selection?.role}
            aria-checked={selection?.isSelected}
            aria-label={props.accessibilityLabel}
            disabled={props.isDisabled}
            onPress={() => onPress()}
            style={[styles.row, selection?.isSelected && { backgroundColor: colors.primarySoft }]}
        >
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.m, paddingLeft: SPACING.l },
    leading: { justifyContent: 'center', paddingVertical: SPACING.s },
    body: {
        flex: 1,
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.s,
        paddingVertical: SPACING.m,
        paddingRight: SPACING.l,
        borderBottomWidth: 1,
        borderBottomColor: 'transparent',
    },
    texts: { flex: 1 },
});
