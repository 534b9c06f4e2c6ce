import { FigureStrip } from '../../components/FigureStrip';
import { buildFigure } from './presentation';

export function EntryFigures({ entry }) {
  return (
    <FigureStrip
      figures={[
        buildFigure('good', entry.goodQty, 'success'),
        buildFigure('scrap', entry.scrapQty, 'danger'),
      ]}
    />
  );
}
