import { useTranslation } from 'react-i18next';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../theme';
import { AppText } from './AppText';
import { Row } from './Layout';

/** The mark and the name, for a brand-coloured background. */
export function Logo({ isLarge = false }) {
  const { t } = useTranslation();
  const size = isLarge ? 44 : 32;
  return (
    <Row>
      <Svg width={size} height={size} viewBox="0 0 44 44">
        <Rect width={44} height={44} rx={11} fill={colors.accent} />
        <Rect x={9} y={11} width={26} height={7} rx={1.5} fill={colors.card} />
        <Path d="M18.5 20h7v8.5L22 34l-3.5-5.5z" fill={colors.card} />
      </Svg>
      <AppText variant={isLarge ? 'figure' : 'header'} color="onBrand">
        {t('common.appName')}
      </AppText>
    </Row>
  );
}
