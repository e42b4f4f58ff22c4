import type { Industry, Prefecture } from '@engawa/core';
import type { LocalizedText } from './localizedText';

interface DemoCompany {
  name: LocalizedText;
  industry: Industry;
  prefecture: Prefecture;
  foundedYear: number;
  employees: number;
  tagline: LocalizedText;
  overview: LocalizedText;
  intro: LocalizedText;
  /** SVG path data in a 24 × 24 box, filled with the even-odd rule. */
  logoPath: string;
}

/** By company ID, in the order of the unfiltered search list. Every company is invented. */
export const COMPANIES = {
  minamolabs: {
    name: ['Minamo Labs', 'みなもラボ株式会社'],
    industry: 'it',
    prefecture: 'tokyo',
    foundedYear: 2017,
    employees: 85,
    tagline: [
      'We forecast river floods so that towns get an extra hour.',
      '川の氾濫を予測して、町にあと1時間を。',
    ],
    overview: [
      'We turn rain radar into flood warnings for 140 towns. Half of us had never written code before university.',
      '雨雲レーダーのデータから、140の自治体に洪水予測を届けています。社員の半数は、大学に入るまでコードを書いたことがありませんでした。',
    ],
    intro: [
      'Our founder grew up beside a river that flooded twice in ten years. Both times, one more hour would have been enough to move everyone upstairs.\n\nWe work in teams of four and visit every town that we serve. New graduates get a mentor and three months of training, and nobody is on call in their first year.',
      '創業者は、10年で2度あふれた川のそばで育ちました。どちらの日も、あと1時間あれば全員が2階へ避難できたはずでした。\n\n私たちは4人ずつのチームで働き、担当する町には必ず足を運びます。新卒の方にはメンターと3か月の研修があり、1年目に夜間の当番はありません。',
    ],
    logoPath:
      'M12 2C9 6 5 10.5 5 15a7 7 0 0 0 14 0c0-4.5-4-9-7-13ZM12 19.5a4.5 4.5 0 0 0 4.5-4.5H15a3 3 0 0 1-3 3Z',
  },
  shiori: {
    name: ['Shiori Books', '株式会社しおりブックス'],
    industry: 'it',
    prefecture: 'kyoto',
    foundedYear: 2019,
    employees: 32,
    tagline: ['Helping small bookshops find their next regular.', '町の本屋さんに、次の常連さんを。'],
    overview: [
      'We make the stock and reservation app that 600 independent bookshops use.',
      '全国600の独立系書店が使う、在庫管理と取り置きのアプリをつくっています。',
    ],
    intro: [
      'Our office is the upper floor of a wooden townhouse, above a bookshop where all of us work one day a month. Most of our features began as a note left at its till.',
      'オフィスは町家の2階。1階の書店には、全員が月に1日立ちます。機能の多くは、レジ横のメモから生まれました。',
    ],
    logoPath:
      'M2 5c3.5-1 7-.5 9.2 1.5V20C9 18.3 5.5 18 2 18.8ZM22 5c-3.5-1-7-.5-9.2 1.5V20c2.2-1.7 5.7-2 9.2-1.2Z',
  },
  komorebi: {
    name: ['Komorebi Foods', 'こもれび食品株式会社'],
    industry: 'food',
    prefecture: 'nagano',
    foundedYear: 1998,
    employees: 120,
    tagline: [
      'Misshapen vegetables, made into soup you want every day.',
      '規格外の野菜を、毎日食べたいスープに。',
    ],
    overview: [
      'We buy the vegetables that shops turn down from 210 farms, and make 14 kinds of soup from them.',
      '210軒の農家から規格外の野菜を買い取り、14種類のスープをつくっています。',
    ],
    intro: [
      'Anyone may enter a recipe in the Friday tasting. Last year’s best seller, burnt leek and miso, came from someone in their first year.',
      '金曜日の試食会には、誰でもレシピを出せます。昨年いちばん売れた「焦がしねぎ味噌」は、入社1年目の社員の案でした。',
    ],
    logoPath: 'M3 4c10-1 17 2 16 12l3 4-1.5 1-3-3.5C8 21 3 14 3 4ZM7 8c2 4 5 6.5 9 8-3-2.5-6-5-9-8Z',
  },
  akari: {
    name: ['Akari Mobility', 'あかりモビリティ株式会社'],
    industry: 'manufacturing',
    prefecture: 'aichi',
    foundedYear: 2009,
    employees: 410,
    tagline: ['Small electric buses for towns with steep streets.', '坂の多い町のための、小さな電気バス。'],
    overview: [
      'We design and build nine-seat electric buses that fit streets three metres wide. They run in 58 towns.',
      '幅3メートルの道を走れる9人乗りの電気バスを設計・製造しています。現在、58の市町村で運行中です。',
    ],
    intro: [
      'The design office and the assembly line share one roof, so a part that you draw on Monday can be on a bus by Friday. Every new engineer spends a week riding with passengers.',
      '設計室と組立ラインは同じ屋根の下。月曜に描いた部品が、金曜にはバスに載ります。新人エンジニアは全員、1週間お客さまと一緒にバスに乗ります。',
    ],
    logoPath: 'M14 1 4 14h6.5L9 23l11-14h-7Z',
  },
  tsumugi: {
    name: ['Tsumugi Care', '株式会社つむぎケア'],
    industry: 'healthcare',
    prefecture: 'fukuoka',
    foundedYear: 2006,
    employees: 260,
    tagline: [
      'Care that lets people stay in the home they love.',
      '住み慣れた家で、最後まで暮らせるように。',
    ],
    overview: [
      'We run home nursing and 12 day centres across northern Kyushu.',
      '北部九州で、訪問看護と12か所のデイサービスを運営しています。',
    ],
    intro: [
      'Seven in ten of us joined without a qualification. We pay for the course and count the study as working time.',
      '社員の7割は無資格で入社しました。資格の受講料は会社が負担し、勉強の時間も勤務に含めます。',
    ],
    logoPath: 'M12 21C5 16 2 12.5 2 8.5A5.3 5.3 0 0 1 12 6a5.3 5.3 0 0 1 10 2.5c0 4-3 7.5-10 12.5Z',
  },
  kazemachi: {
    name: ['Kazemachi Energy', '風待ちエナジー株式会社'],
    industry: 'energy',
    prefecture: 'akita',
    foundedYear: 2013,
    employees: 74,
    tagline: ['Wind farms that belong to the towns beside them.', '風車を、地域のみんなの持ち物に。'],
    overview: [
      'We plan and run 31 wind turbines, each part-owned by local residents.',
      '地域の住民が出資する風車31基を、計画から運用まで手がけています。',
    ],
    intro: [
      'A turbine takes five years and about two hundred cups of tea with its neighbours. If you like listening, you will do well here.',
      '風車が1基建つまでに、5年と、ご近所でのお茶が200杯ほどかかります。人の話を聞くのが好きな方に向いている仕事です。',
    ],
    logoPath: 'M12 12V2a5 5 0 0 1 0 10h10a5 5 0 0 1-10 0v10a5 5 0 0 1 0-10H2a5 5 0 0 1 10 0Z',
  },
  hoshizora: {
    name: ['Hoshizora Learning', '株式会社ほしぞらラーニング'],
    industry: 'education',
    prefecture: 'osaka',
    foundedYear: 2015,
    employees: 58,
    tagline: [
      'After-school classes for children who dislike school.',
      '学校が苦手な子のための、放課後の教室。',
    ],
    overview: [
      'We teach 900 children in eight classrooms and online, each at their own pace.',
      '8つの教室とオンラインで、900人の子どもが自分のペースで学んでいます。',
    ],
    intro: [
      'Many of our teachers struggled at school themselves. We do not ask for your grades, or for a teaching licence.',
      '講師の多くは、自分も学校でつまずいた経験があります。成績も教員免許も問いません。',
    ],
    logoPath: 'm12 2 3 6.6 7 .8-5.2 4.9 1.4 7.2-6.2-3.6-6.2 3.6 1.4-7.2L2 9.4l7-.8Z',
  },
  nagisa: {
    name: ['Nagisa Resorts', '株式会社なぎさリゾート'],
    industry: 'hospitality',
    prefecture: 'okinawa',
    foundedYear: 1987,
    employees: 340,
    tagline: ['Small island hotels, run with the islanders.', '島の人と一緒につくる、小さなホテル。'],
    overview: [
      'We run six hotels on four islands, none with more than 40 rooms.',
      '4つの島で、40室以下のホテルを6軒運営しています。',
    ],
    intro: [
      'In your first year you try the front desk, the kitchen and guiding, and then choose. Staff housing is five minutes from the sea.',
      '1年目はフロント、厨房、ガイドをひととおり経験してから配属を選びます。社員寮は海まで徒歩5分です。',
    ],
    logoPath: 'M5 13a7 7 0 0 1 14 0ZM2 15h20v2H2ZM6 19h12v2H6Z',
  },
  kakehashi: {
    name: ['Kakehashi Trading', 'かけはし通商株式会社'],
    industry: 'trading',
    prefecture: 'hyogo',
    foundedYear: 1962,
    employees: 190,
    tagline: ['Taking the work of small workshops to 30 countries.', '町工場の技を、世界30か国へ。'],
    overview: [
      'From the port of Kobe we export knives, tools and precision parts for 400 small makers.',
      '神戸港から、400社の刃物・工具・精密部品を輸出しています。',
    ],
    intro: [
      'You visit a workshop before you sell anything that it makes. Most people take their first trip abroad in their second year, and language lessons are on us.',
      '売る前に、必ずつくり手の工場を訪ねます。多くの社員が2年目に初めての海外出張を経験します。語学レッスンは会社負担です。',
    ],
    logoPath: 'M2 9q10-7 20 0v10h-4v-2a6 6 0 0 0-12 0v2H2Z',
  },
  tomoshibi: {
    name: ['Tomoshibi Media', '株式会社ともしびメディア'],
    industry: 'media',
    prefecture: 'tokyo',
    foundedYear: 2012,
    employees: 46,
    tagline: ['Stories about people whose work goes unseen.', '見えない仕事をする人の、物語を届ける。'],
    overview: [
      'We publish a web magazine and a podcast about work, with 1.2 million readers a month.',
      '「働く」をテーマにしたウェブマガジンとポッドキャストを運営し、毎月120万人に読まれています。',
    ],
    intro: [
      'We have followed night bakers, lift inspectors and a lighthouse painter. An editor reads every draft with you, line by line.',
      '深夜のパン職人、エレベーターの点検員、灯台の塗装工を取材してきました。原稿は編集者が1行ずつ一緒に読みます。',
    ],
    logoPath: 'M12 1c1 6 7 7 7 14a7 7 0 0 1-14 0c0-3 1.5-5 3-6 0 2 1 3 2 3-1-4 0-8 2-11Z',
  },
  yamabiko: {
    name: ['Yamabiko Logistics', 'やまびこ物流株式会社'],
    industry: 'logistics',
    prefecture: 'miyagi',
    foundedYear: 1974,
    employees: 880,
    tagline: ['Deliveries that reach the last house in the valley.', '谷のいちばん奥の家まで、届ける。'],
    overview: [
      'We carry food and medicine across Tohoku, by lorry, local bus and drone.',
      'トラック、路線バス、ドローンを組み合わせて、東北各地に食品と医薬品を届けています。',
    ],
    intro: [
      'Sharing lorries with our competitors has cut empty runs by a third. The planners behind that were all under thirty.',
      '同業他社との共同配送で、空車での走行を3分の1減らしました。企画したのは全員20代の社員です。',
    ],
    logoPath: 'M1 20 9 5l5 9 3-4 6 10Z',
  },
  mebuki: {
    name: ['Mebuki Farm', '株式会社めぶきファーム'],
    industry: 'agriculture',
    prefecture: 'hokkaido',
    foundedYear: 2011,
    employees: 38,
    tagline: ['Farming with weekends off.', '週休2日の農業を、十勝から。'],
    overview: [
      'We grow wheat, beans and potatoes on 320 hectares in Tokachi.',
      '十勝の320ヘクタールの畑で、小麦、豆、じゃがいもを育てています。',
    ],
    intro: [
      'Self-steering tractors and shared shifts give everyone two days off a week, even at harvest. Only four of us come from farming families.',
      '自動操舵のトラクターとシフト制で、収穫期も週休2日です。農家出身の社員は4人だけです。',
    ],
    logoPath: 'M11 22v-8C5 14 2 11 2 6c5 0 9 2 10 6 0-6 4-9 10-9 0 6-3 10-9 10v9Z',
  },
  ishizue: {
    name: ['Ishizue Construction', 'いしずえ建設株式会社'],
    industry: 'construction',
    prefecture: 'hiroshima',
    foundedYear: 1951,
    employees: 520,
    tagline: ['We repair bridges so that they last another century.', '橋を直して、次の100年へ。'],
    overview: [
      'We inspect and strengthen bridges and tunnels around the Seto Inland Sea.',
      '瀬戸内エリアで、橋とトンネルの点検・補強を行っています。',
    ],
    intro: [
      'A third of our site managers studied the humanities. Our own six-month school starts from how to read a drawing.',
      '施工管理の3人に1人は文系出身です。半年間の社内学校で、図面の読み方から学べます。',
    ],
    logoPath: 'M8 4h8v7H8ZM3 13h8v7H3ZM13 13h8v7h-8Z',
  },
  engimono: {
    name: ['Engimono Store', '株式会社えんぎもの商店'],
    industry: 'retail',
    prefecture: 'ishikawa',
    foundedYear: 2003,
    employees: 150,
    tagline: ['Traditional crafts for ordinary Tuesdays.', '伝統工芸を、ふだんの食卓に。'],
    overview: [
      'We sell lacquerware, pottery and textiles from Hokuriku in 11 shops and online.',
      '北陸の漆器、焼き物、織物を、11の店舗とオンラインで販売しています。',
    ],
    intro: [
      'Shop staff choose a fifth of their own shelves, and meet the makers twice a year.',
      '売り場の2割は、店舗スタッフが自分で仕入れます。年に2回、つくり手の工房を訪ねます。',
    ],
    logoPath: 'M2 8h20c0 5-3 8-6 9v3H8v-3c-3-1-6-4-6-9Z',
  },
  hidamari: {
    name: ['Hidamari Finance', 'ひだまりファイナンス株式会社'],
    industry: 'finance',
    prefecture: 'kanagawa',
    foundedYear: 1994,
    employees: 610,
    tagline: ['The first loan for a first shop.', 'はじめてのお店に、はじめての融資を。'],
    overview: [
      'We lend to and advise 9,000 small businesses in Kanagawa.',
      '神奈川県内の小さな事業者9,000社に、融資と経営支援を行っています。',
    ],
    intro: [
      'We have no individual sales targets. We are measured by how many of our customers are still open after five years.',
      '個人の営業ノルマはありません。評価の基準は、お客さまのお店が5年後も続いているかどうかです。',
    ],
    logoPath: 'M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20ZM9 9h6v6H9Z',
  },
  michishirube: {
    name: ['Michishirube Partners', '株式会社みちしるべパートナーズ'],
    industry: 'consulting',
    prefecture: 'tokyo',
    foundedYear: 2010,
    employees: 95,
    tagline: ['Finding the next owner for family businesses.', '家業に、次の担い手を。'],
    overview: [
      'We have helped 700 family businesses to hand over to a successor.',
      'これまでに700社の事業承継を支援してきました。',
    ],
    intro: [
      'Our clients make soy sauce, run ferries and keep bathhouses. You work with a senior colleague on two cases at a time, never more.',
      'お客さまは、しょうゆ蔵、渡し船、銭湯など。先輩とペアを組み、同時に担当するのは2件までです。',
    ],
    logoPath: 'M12 2 20 21l-8-5-8 5Z',
  },
  pokke: {
    name: ['Pokke Games', '株式会社ぽっけゲームス'],
    industry: 'it',
    prefecture: 'fukuoka',
    foundedYear: 2016,
    employees: 64,
    tagline: ['Games that grandparents can win.', 'おばあちゃんも勝てるゲームを。'],
    overview: [
      'We make party games that three generations can play together.',
      '3世代で一緒に遊べるパーティーゲームをつくっています。',
    ],
    intro: [
      'Every game starts on paper and is tested at the community centre next door. We have moved a release date twice to avoid overtime.',
      'どのゲームも紙の試作から始め、隣の公民館で遊んでもらいます。残業を避けるために、発売日を2回延ばしたことがあります。',
    ],
    logoPath: 'M9 3h6v6h6v6h-6v6H9v-6H3V9h6Z',
  },
  suzunari: {
    name: ['Suzunari Instruments', 'すずなり楽器株式会社'],
    industry: 'manufacturing',
    prefecture: 'shizuoka',
    foundedYear: 1948,
    employees: 730,
    tagline: ['The first instrument that a child ever plays.', '子どもが最初に出会う楽器をつくる。'],
    overview: [
      'We make recorders, melodicas and xylophones for schools in 22 countries.',
      '22か国の学校に、リコーダー、鍵盤ハーモニカ、木琴を届けています。',
    ],
    intro: [
      'You do not need to read music. Our newest recorder can be played with one hand, and began with a letter from a pupil.',
      '楽譜が読めなくても大丈夫です。片手で吹ける最新のリコーダーは、小学生からの1通の手紙がきっかけでした。',
    ],
    logoPath: 'M12 2a7 7 0 0 1 7 7v5l2 4H3l2-4V9a7 7 0 0 1 7-7ZM9 19.5h6a3 3 0 0 1-6 0Z',
  },
  machiai: {
    name: ['Machiai', '一般社団法人まちあい'],
    industry: 'public_service',
    prefecture: 'tokushima',
    foundedYear: 2014,
    employees: 21,
    tagline: ['Turning empty houses into reasons to stay.', '空き家を、この町に住む理由に変える。'],
    overview: [
      'We work with three mountain towns to match empty houses with newcomers.',
      '山あいの3つの町と協力して、空き家と移住者をつないでいます。',
    ],
    intro: [
      'So far 86 houses have their lights on again, among them a bakery and a clinic. A house and a small car come with the job.',
      'これまでに86軒に明かりが戻り、パン屋や診療所も生まれました。住まいと軽自動車はこちらで用意します。',
    ],
    logoPath: 'M12 2 23 12h-3v9h-6v-6h-4v6H4v-9H1Z',
  },
  shiosai: {
    name: ['Shiosai Seafoods', 'しおさい水産株式会社'],
    industry: 'food',
    prefecture: 'ehime',
    foundedYear: 1979,
    employees: 170,
    tagline: ['Sea bream raised on citrus peel.', 'みかんの皮で育てた、香りのよい真鯛。'],
    overview: [
      'We farm sea bream in the Uwa Sea and ship it to restaurants in Japan and abroad.',
      '宇和海で真鯛を養殖し、国内外の飲食店に出荷しています。',
    ],
    intro: [
      'Our feed uses peel that juice factories used to burn. The laboratory is on the quay, and lunch is very fresh.',
      'えさには、ジュース工場で捨てられていた皮を使っています。研究室は港のすぐそば。社員食堂の魚料理が自慢です。',
    ],
    logoPath: 'M1 12c4-7 11-7 16-2l6-4v12l-6-4c-5 5-12 5-16-2ZM7 10a1.2 1.2 0 1 0 0 2.4A1.2 1.2 0 0 0 7 10Z',
  },
  mimamori: {
    name: ['Mimamori Security', '株式会社みまもりセキュリティ'],
    industry: 'it',
    prefecture: 'osaka',
    foundedYear: 2008,
    employees: 230,
    tagline: ['Keeping hospital computers running.', '病院のシステムを、止めない。'],
    overview: [
      'We watch over the networks of 180 hospitals and clinics.',
      '180の病院・診療所のネットワークを見守っています。',
    ],
    intro: [
      'Half of the job is explaining things kindly to busy nurses. We teach the other half in a four-month course.',
      '仕事の半分は、忙しい看護師さんにわかりやすく説明すること。残りの半分は、4か月の研修で身につけられます。',
    ],
    logoPath: 'M12 2 21 5c0 8-2 13-9 17C5 18 3 13 3 5ZM7.5 12l3.5 3.5 6-6L15.5 8 11 12.5l-2-2Z',
  },
  irodori: {
    name: ['Irodori Design', '株式会社いろどりデザイン'],
    industry: 'media',
    prefecture: 'niigata',
    foundedYear: 2018,
    employees: 14,
    tagline: ['Packaging that makes local food travel.', '地元の味を、遠くへ運ぶパッケージ。'],
    overview: [
      'We design labels, boxes and websites for rice farmers and sake brewers.',
      '米農家や酒蔵のラベル、箱、ウェブサイトをデザインしています。',
    ],
    intro: [
      'With 14 people, your name is on something in a shop within six months. We plant rice with our clients every May.',
      '14人の会社なので、半年後には自分の仕事がお店に並びます。毎年5月は、お客さまと一緒に田植えをします。',
    ],
    logoPath:
      'M12 2a5 5 0 1 0 0 10 5 5 0 0 0 0-10ZM6.3 12a5 5 0 1 0 0 10 5 5 0 0 0 0-10ZM17.7 12a5 5 0 1 0 0 10 5 5 0 0 0 0-10Z',
  },
  kusunoki: {
    name: ['Kusunoki Pharma', 'くすのき製薬株式会社'],
    industry: 'healthcare',
    prefecture: 'toyama',
    foundedYear: 1936,
    employees: 1240,
    tagline: ['Medicine that children can swallow.', '子どもが飲みやすい薬を。'],
    overview: [
      'We develop and make medicines for children, in jellies, films and tiny tablets.',
      'ゼリー、フィルム、ミニ錠など、小児向けの医薬品を開発・製造しています。',
    ],
    intro: [
      'A medicine only works if it is taken. Our researchers spend as long on taste and texture as on the formula.',
      '薬は、飲んでもらえて初めて効きます。研究員は、処方と同じだけの時間を味と口あたりに使います。',
    ],
    logoPath: 'M4 13 7.8 9.2l7 7L11 20a4.95 4.95 0 0 1-7-7ZM9.2 7.8 13 4a4.95 4.95 0 0 1 7 7l-3.8 3.8Z',
  },
  yuge: {
    name: ['Yuge Coffee', '株式会社ゆげコーヒー'],
    industry: 'hospitality',
    prefecture: 'saitama',
    foundedYear: 2005,
    employees: 280,
    tagline: ['A seat for everyone, by every station.', '駅前に、誰でも座れる席を。'],
    overview: [
      'We roast our own beans and run 26 cafés in Saitama and Tokyo.',
      '自家焙煎のカフェを、埼玉と東京で26店舗運営しています。',
    ],
    intro: [
      'Two thirds of our managers started as student part-timers. Shifts are set two weeks at a time, and exams always come first.',
      '店長の3人に2人は、学生アルバイト出身です。シフトは2週間ごとで、試験期間はいつでも優先できます。',
    ],
    logoPath:
      'M3 6h16a4 4 0 0 1 0 8h-2.3c-.7 2-2.4 3-4.7 3H8c-3 0-5-2-5-5ZM17 8v4h2a2 2 0 0 0 0-4ZM2 19h17v2H2Z',
  },
} satisfies Record<string, DemoCompany>;

export type CompanyId = keyof typeof COMPANIES;
export const COMPANY_IDS = Object.keys(COMPANIES) as CompanyId[];
