import { screen } from '@testing-library/react-native';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { CardList } from './CardList';

test.each([
  [true, 1],
  [false, 0],
])(
  'with canApprove %s, the empty list has %i create buttons',
  async (canApprove, expectedCount) => {
    server.onGet('/operation-cards').reply(200, buildPage([]));
    renderScreen(CardList, {
      member: { isAdmin: false, canApprove, modules: ['production'] },
    });
    await screen.findByText('Açık operasyon kartı yok');

    expect(screen.queryAllByText('Yeni iş emri')).toHaveLength(expectedCount);
  },
);
