import type { Translation } from '../../types';
import type { chart as english } from '../en/chart';

export const chart: Translation<typeof english> = {
  header: {
    subtitle: '{{name}} · 무기한',
    perpetual: '무기한 선물',
    changePeriod: '24시간',
    high: '24시간 고가',
    low: '24시간 저가',
    volume: '거래대금',
    priceError: '시세를 불러오지 못했어요',
  },
  untracked: {
    title: '{{coin}} 시세는 제공하지 않아요',
    message: '거래가 많은 무기한 선물만 다루고 있는데, 이 코인은 지금 목록에 없어요.',
    action: '마켓 둘러보기',
  },
  intervals: {
    '1m': '1분',
    '3m': '3분',
    '5m': '5분',
    '15m': '15분',
    '30m': '30분',
    '1h': '1시간',
    '4h': '4시간',
    '1d': '일',
    '1w': '주',
    '1M': '월',
  },
  intervalNames: {
    '1m': '1분봉',
    '3m': '3분봉',
    '5m': '5분봉',
    '15m': '15분봉',
    '30m': '30분봉',
    '1h': '1시간봉',
    '4h': '4시간봉',
    '1d': '일봉',
    '1w': '주봉',
    '1M': '월봉',
  },
  timeframes: {
    pinned: '고정한 차트 주기',
    others: '차트 주기',
    pin: '고정',
    unpin: '고정 해제',
    help: '차트 주기 고정 방법',
    helpTitle: '자주 보는 주기를 고정해 보세요',
    helpMessage: '주기를 길게 누르면 고정하거나 해제할 수 있어요.',
  },
  overlays: {
    sma: 'SMA',
    ema: 'EMA',
    rsi: 'RSI',
    volume: '거래량',
    levels: '지지·저항',
    whales: '고래',
  },
  legend: { open: '시', high: '고', low: '저', close: '종', volume: '거래량' },
  dateTemplates: {
    monthDay: '{month} {day}일',
    monthYear: '{year}년 {month}',
    fullDate: '{year}년 {month} {day}일',
  },
  plot: {
    summary:
      '{{coin}} {{interval}} 캔들 차트. {{since}} 이후 고가 {{high}}, 저가 {{low}}, 직전 종가 {{close}}. {{change}}.',
    countdownDays: '{{days}}일 {{hours}}시간',
    jumpToLatest: '최신 캔들로 이동',
    loadingOlder: '이전 캔들 불러오는 중',
    olderError: '불러오지 못했어요. 다시 시도',
    error: '차트를 불러오지 못했어요',
    emptyTitle: '아직 캔들이 없어요',
    emptyMessage: '거래가 시작되면 바로 표시돼요. 더 짧은 주기를 골라 보세요.',
    touchesInView: '{{touchCount}}회 터치 · 화면에 {{visibleCount}}회',
  },
  markers: {
    key: '● 고래 거래  ◆ 대규모 청산',
    since: '{{time}} 이후',
    none: '아직 고래 거래나 대규모 청산이 없어요',
    error: '고래 거래를 불러오지 못했어요',
  },
  stats: {
    title: '지표',
    interval: '{{interval}}봉 기준',
    error: '지표를 불러오지 못했어요',
    rsi: 'RSI 14',
    atr: 'ATR 14',
    volumeMultiple: '거래량 배수',
    ema: 'EMA {{period}}',
    openInterest: '미결제약정',
    openInterestSummary: '{{time}} 이후 미결제약정 추이',
    funding: '펀딩비',
    fundingWithInterval: '펀딩비 {{hours}}시간',
    nextFunding: '다음 {{time}}',
    longShort: '롱/숏 비율',
  },
  explanations: {
    rsi: '상대강도지수는 최근 14개 캔들의 상승 폭과 하락 폭을 비교해 0부터 100까지로 나타낸 값이에요. 50이면 둘이 같다는 뜻이에요.\n\n진행 중인 캔들도 포함해요.',
    atr: '평균 실제 범위는 마감된 최근 14개 캔들에서 캔들 하나당 가격이 보통 얼마나 움직였는지를 나타내요. 방향과는 관계없어요.',
    volumeMultiple:
      '마지막으로 마감된 캔들의 거래량을 그 앞 20개 캔들의 평균으로 나눈 값이에요. 2×는 평소의 두 배가 거래됐다는 뜻이에요.',
    ema: '캔들 {{period}}개의 종가를 최근 값에 더 큰 비중을 두어 평균한 지수이동평균이에요. 진행 중인 캔들도 포함해요.\n\n이 주기의 캔들이 아직 부족하면 줄표(—)로 표시돼요.',
    openInterest:
      '이 무기한 선물에서 아직 정리되지 않은 포지션의 총량이에요.\n\n24시간 변동률과 그래프는 코인 수량 기준이라 가격만 움직여서는 바뀌지 않아요.',
    funding:
      '펀딩 시각마다 포지션 보유자끼리 주고받는 금액의 비율이에요. 양수면 롱이 숏에게, 음수면 숏이 롱에게 지급해요.',
    longShort:
      '롱 포지션을 가진 계정 수를 숏 포지션을 가진 계정 수로 나눈 값이에요. 포지션 크기가 아니라 계정 수 기준이에요.',
    levels:
      '마감된 최근 500개 캔들에서 가격이 3번 이상 방향을 바꾼 좁은 가격대예요. 터치가 많을수록 선이 굵어져요.\n\n선을 누르면 언제 터치했는지 볼 수 있어요. 과거의 기록일 뿐이에요.',
  },
  levels: {
    title: '지지·저항',
    showAll: '{{levelCount}}개 모두 보기',
    showNearest: '가까운 것만 보기',
    touches: '{{touchCount}}회 터치',
    lastTouch: '최근 {{date}}',
    empty: '이 주기에서는 3번 이상 터치한 가격대가 없어요.',
  },
  whales: {
    title: '최근 고래 거래',
    seeAll: '전체 보기',
    empty: '최근 {{coin}} 고래 거래가 없어요.',
  },
  disclaimer:
    '지지·저항선은 과거에 가격이 방향을 바꾼 자리일 뿐, 앞으로의 방향을 뜻하지 않아요. Tidemark는 정보 제공 도구이며 투자 조언을 하지 않아요.',
};
