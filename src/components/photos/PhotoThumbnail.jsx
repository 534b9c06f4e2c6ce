import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme';
import { Touchable } from '../Touchable';
import { PhotoImage } from './PhotoImage';

export const THUMBNAIL_SIZE = 88;

/** A square that can be pressed; children are drawn over the photo. */
export function PhotoThumbnail({ photo, label, onPress, children }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.thumbnail}>
      <PhotoImage photo={photo} isThumbnail />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.tint,
  },
});
