import { AppText } from '../../components/AppText';
import { QuantityText } from '../../components/QuantityText';
import { formatFigure } from './subjects';

const QUANTITY_MEASURES = ['qty', 'scrapQty'];

/** The measure of a group or a total; a quantity's unit is in smaller text. */
export function MeasureText({ figures, measure, variant }) {
  return QUANTITY_MEASURES.includes(measure) ? (
    <QuantityText
      variant={variant}
      qty={figures[measure]}
      unit={figures.unit}
    />
  ) : (
    <AppText variant={variant}>{formatFigure(figures, measure)}</AppText>
  );
}
