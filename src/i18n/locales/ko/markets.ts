import type { Translation } from '../../types';
import type { markets as english } from '../en/markets';

export const markets: Translation<typeof english> = {
  title: '마켓',
  searchPlaceholder: '코인명 또는 심볼 검색',
  sort: { marketCap: '시가총액', gainers: '상승', losers: '하락' },
  columns: { coin: '코인 · 시가총액', trend: '24시간', price: '현재가 · 등락률' },
  row: { marketCap: '시가총액 {{amount}}', watched: '관심 코인' },
  watchlist: {
    title: '관심',
    add: '관심 코인에 추가',
    remove: '관심 코인에서 삭제',
    added: '{{coin}}, 관심 코인에 추가했어요',
    removed: '{{coin}}, 관심 코인에서 삭제했어요',
  },
  empty: {
    showAll: '전체 코인 보기',
    noMatchTitle: '‘{{query}}’ 검색 결과가 없어요',
    noMatchMessage: 'BTC 같은 심볼이나 한글·영문 이름, 초성으로 검색해 보세요.',
    noWatchlistMatchMessage: '관심 코인 안에서만 검색했어요.',
    watchlistTitle: '관심 코인이 없어요',
    watchlistMessage:
      '코인을 길게 누르거나 상세 화면에서 별을 눌러 보세요. 목록은 이 휴대폰에만 저장돼요.',
    noCoinsTitle: '아직 코인이 없어요',
    noCoinsMessage: '서버가 아직 거래소의 종목 정보를 받지 못했어요.',
  },
};
