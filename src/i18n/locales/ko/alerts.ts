import type { Translation } from '../../types';
import type { alerts as english } from '../en/alerts';

export const alerts: Translation<typeof english> = {
  title: '알림',
  unread: '읽지 않음',
  unreadCount: '읽지 않음 {{unreadCount}}개',
  empty: {
    title: '아직 알림이 없어요.',
    offMessage: '알림을 켜면 고래 거래와 청산,\n급등락 소식을 여기에서 볼 수 있어요.',
    onMessage: '알림이 켜져 있어요.\n고래·청산·급등락 소식이 여기에 쌓여요.',
    action: '알림 설정하기',
  },
  clear: {
    action: '모두 지우기',
    title: '알림을 모두 지울까요?',
    message: '이 휴대폰의 알림 내역이 삭제돼요. 알림 설정은 그대로 유지돼요.',
    confirm: '내역 지우기',
  },
  incomplete: {
    title: '놓친 알림 확인 실패',
    message: '{{time}} 기준 알림이에요',
  },
  channels: { alerts: '알림', silent: '요약 및 방해 금지 시간' },
  blocked: {
    title: '알림이 차단되어 있어요',
    message: '휴대폰 설정에서 Tidemark 알림을 허용한 뒤 다시 켜 주세요.',
    action: '시스템 설정 열기',
  },
  enableError: {
    title: '알림을 켜지 못했어요',
    failed: '서버에 연결할 수 없어요. 연결 상태를 확인하고 다시 시도해 주세요.',
    unavailable: '지금은 이 휴대폰 또는 이 앱 빌드에서 푸시 알림을 받을 수 없어요.',
  },
  sheet: {
    nextRelease: '다음 발표: {{time}}',
    noNextRelease: '다음 발표 일정이 아직 없어요',
    switchLabel: '이 지표 알림 받기',
    leadsTitle: '알림 시점',
    leads: { lead0: '발표 시각', lead15: '15분 전', lead60: '1시간 전', lead1440: '24시간 전' },
    fromNextRelease: '그다음 발표부터',
    resultNote: '수치가 공개되면 결과 알림도 보내 드려요.',
    resultOnlyNote: '시점을 고르지 않으면 결과 알림만 받아요.',
    alertsOffTitle: '푸시 알림이 꺼져 있어요',
    alertsOffMessage: '알림을 켜기 전까지는 이 휴대폰에만 저장돼요.',
    turnOn: '켜기',
    saveFailedTitle: '알림을 저장하지 못했어요',
    saveFailedMessage: '이전 설정이 그대로 적용돼요. 잠시 후 다시 시도해 주세요.',
  },
};
