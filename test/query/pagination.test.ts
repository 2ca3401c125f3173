import { flattenPages } from '@/services/query/pagination';

it('lists an item that is on two pages once', () => {
  const pages = [
    { items: [{ id: '3' }, { id: '2' }], totalCount: 3 },
    { items: [{ id: '2' }, { id: '1' }], totalCount: 3 },
  ];
  expect(flattenPages({ pages, pageParams: [] }).map(({ id }) => id)).toEqual(['3', '2', '1']);
});
