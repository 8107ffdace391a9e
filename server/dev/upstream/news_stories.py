"""Invented stories for the stand-in feeds. `{coin}` and `{count}` are filled in per item."""

ENGLISH_COINS = ("Bitcoin", "Ethereum", "Solana", "XRP", "Cardano", "Avalanche", "Chainlink")
KOREAN_COINS = ("비트코인", "이더리움", "솔라나", "엑스알피", "에이다", "아발란체", "체인링크")

ENGLISH_STORIES = (
    (
        "{coin} holds a narrow range ahead of the US inflation report",
        "The price has stayed within {count}% of its weekly average since Tuesday afternoon.",
    ),
    (
        "{coin} developers set a date for the next network upgrade",
        "Client teams agreed on the schedule in their weekly call, after {count} test runs.",
    ),
    (
        "Open interest in {coin} futures reaches a {count}-week high",
        "Positions grew on the three largest venues while funding stayed near its usual rate.",
    ),
    (
        "{coin} funds record inflows for {count} sessions in a row",
        "Filings show that most of the money went to the two largest products.",
    ),
    (
        "Exchange balances of {coin} fall to their lowest in {count} months",
        "Withdrawals have outpaced deposits since the start of the quarter.",
    ),
    (
        "Stablecoin transfers on {coin} rise {count}% in a week",
        "Payments of under $1,000 made up most of the increase.",
    ),
    ("Regulator opens a {count}-week comment period on {coin} custody rules", ""),
    (
        "{coin} options worth ${count} billion expire on Friday",
        "It is the largest monthly expiry since March, exchange data shows.",
    ),
    (
        "Weekend volume in {coin} drops {count}% as traders wait for the Fed",
        "Spot and futures turnover both fell from the week before.",
    ),
)

KOREAN_STORIES = (
    (
        "{coin} 원화 거래대금, {count}일 연속 증가",
        "국내 거래소의 하루 거래대금이 지난주 평균을 웃돌았다.",
    ),
    (
        "{coin} 선물 미결제약정 {count}주 만에 최고치",
        "주요 거래소에서 포지션이 늘었고 펀딩비는 평소 수준을 유지했다.",
    ),
    (
        "미국 물가 발표 앞두고 {coin} 보합세",
        "가격은 {count}시간째 좁은 범위에서 움직이고 있다.",
    ),
    ("{coin} 네트워크 업그레이드 일정 확정, {count}주 뒤 적용", ""),
    (
        "{coin} 국내외 가격 차 {count}개월 만에 최저",
        "원화 시세와 해외 시세의 차이가 1% 안쪽으로 좁혀졌다.",
    ),
    (
        "{coin} 수탁 서비스에 금융사 {count}곳 참여",
        "기관 고객을 위한 보관 서비스가 다음 분기에 시작된다.",
    ),
)
