import type { Translation } from '../../types';
import type { common as english } from '../en/common';

export const common: Translation<typeof english> = {
  appName: 'Tidemark',
  tabs: { home: '홈', markets: '마켓', whales: '고래', alerts: '알림', settings: '설정' },
  actions: {
    back: '뒤로',
    cancel: '취소',
    clearSearch: '검색어 지우기',
    close: '닫기',
    dismiss: '알림 닫기',
    retry: '재시도',
    save: '저장',
    tryAgain: '다시 시도',
  },
  status: {
    live: '실시간',
    connecting: '연결 중',
    reconnecting: '재연결 중',
    offline: '오프라인',
    delayed: '지연',
    demoData: '데모 데이터',
  },
  loading: '불러오는 중',
  liveRefused: '실시간 업데이트를 받을 수 없어요',
  asOf: '{{time}} 기준',
  about: '{{topic}} 설명',
  change: {
    up: '{{percent}} 상승',
    down: '{{percent}} 하락',
    flat: '보합',
    missing: '데이터 없음',
  },
  tabWithUnread: '{{label}}, 읽지 않음 {{unreadCount}}개',
  dataStatus: {
    offline: '인터넷 연결 없음',
    refreshFailed: '새로 고치지 못했어요',
    savedAsOf: '{{time}} 기준으로 저장된 데이터예요',
    delayed: '데이터가 지연되고 있어요',
    staleSince: '{{time}} 이후 {{name}} 업데이트 없음',
    neverUpdated: '아직 {{name}}에서 받은 데이터가 없어요',
  },
  crash: {
    title: '문제가 생겼어요',
    message: '설정과 저장한 뉴스, 알림 내역은 그대로 있어요.',
  },
  invalidServerUrl: {
    title: '보안 서버 주소가 없는 빌드예요',
    message: 'TIDEMARK_SERVER_URL을 https:// 주소로 설정한 뒤 다시 빌드해 주세요.',
  },
  loadError: {
    title: '불러오지 못했어요',
    message: '서버가 응답하지 않아요.\n잠시 후 다시 시도해 주세요.',
    offlineTitle: '인터넷 연결 없음',
    offlineMessage: '인터넷에 다시 연결되면 바로 불러올게요.',
  },
};
