import type { LocalizedText } from './localizedText';
import type { PostingId } from './postings';
import type { QuestionId } from './questions';

/** The demo student's answers. Other applicants adapt their self-PR. */
export const STUDENT_ANSWERS: Partial<Record<QuestionId, LocalizedText>> = {
  effort: [
    'I doubled the sales of our festival food stall. In my first year we threw away a third of our stock, so I counted the queue every 30 minutes and moved our cooking to match it.',
    '学園祭の模擬店の売上を2倍にしたことです。1年目は食材の3分の1を捨ててしまいました。そこで2年目は30分ごとに行列の人数を数え、混む時間に合わせて調理するようにしました。最初は面倒だと言っていた仲間も、グラフを見せると協力してくれるようになりました。',
  ],
  selfPr: [
    'I notice small things and count them. At the bakery where I work, the same rolls were left over every evening, so I kept a tally for a month and showed it to the owner. We moved one batch from the morning to four o’clock, and waste fell by half. I would like to bring the same habit of looking before deciding to your team.',
    '私の強みは、小さな変化に気づき、数えて確かめることです。アルバイト先のパン屋では、毎晩同じパンが売れ残っていました。そこで1か月間、時間帯ごとの販売数を記録したところ、そのパンは夕方に探すお客さまが多いのに、朝に焼いたものは手に取られにくいとわかりました。店長に記録を見せ、朝に焼いていた分の一部を16時に回すことを提案しました。はじめは作業が増えると心配されましたが、仕込みの順番を書き出して手間が変わらないことを示し、2週間だけ試す了承を得ました。その結果、廃棄は半分に減り、焼きたてを目当てに来てくださる方も増えました。この経験から、思い込みで決めずにまず観察すること、そして相手の心配に具体的に答えることの大切さを学びました。仕事でも、現場をよく見て改善を重ねていきたいです。',
  ],
  hobbies: [
    'I walk one railway line each month, station by station, and keep a map of the best bakeries that I find on the way.',
    '趣味は、鉄道の沿線を歩くことです。毎月ひとつの路線を選び、始発駅から終点まで何日かに分けて歩きます。途中で見つけたパン屋を地図に記録しており、今では60軒になりました。友人に道案内を頼まれることも増えました。',
  ],
  studies: [
    'I study regional economics. My seminar group is asking why one shopping street thrives while the next one empties, by counting passers-by and interviewing 20 shopkeepers. I have learned to check figures on foot.',
    '地域経済学のゼミで、にぎわう商店街とそうでない商店街の違いを研究しています。統計だけでは理由がわからなかったため、通行量を自分たちで数え、20軒の店主に聞き取りを行いました。その結果、店の数よりも、座って休める場所の有無が滞在時間に関係していることが見えてきました。現在は商店会と協力し、ベンチを置く実験の準備を進めています。数字を現場で確かめる姿勢と、初対面の方から話を引き出す力が身につきました。',
  ],
};

export const APPLICANT_ANSWERS: Partial<Record<QuestionId, LocalizedText>> = {
  motivation: [
    'I want my work to reach people whom I can meet. Your team visits the places that it serves, and I would like to learn to work that way.',
    '顔の見える相手に届く仕事がしたいと考えています。現場に足を運ぶ貴社の働き方にひかれ、志望しました。',
  ],
  river: [
    'The river behind my primary school. It is ankle-deep all year, yet I once saw it reach the bridge in an hour.',
    '小学校の裏を流れる川です。ふだんは足首ほどの深さですが、1時間で橋の下まで増水するのを見たことがあります。',
  ],
  studies: [
    'My seminar works with a nearby town, collecting our own data and reporting back to its residents each term.',
    'ゼミで近隣の町と協力し、自分たちで集めたデータを学期ごとに住民の方へ報告しています。',
  ],
};

interface DemoEntrySheet {
  id: string;
  title: LocalizedText;
  postingId: PostingId | null;
  questionIds: QuestionId[];
  updatedDay: number;
}

/** The demo student's sheets. */
export const ENTRY_SHEETS: DemoEntrySheet[] = [
  {
    id: 'minamo-sheet',
    title: ['Minamo Labs entry sheet', 'みなもラボのエントリーシート'],
    postingId: 'minamo-data-sprint',
    questionIds: ['effort', 'motivation', 'river'],
    updatedDay: -1,
  },
  {
    id: 'shiori-sheet',
    title: ['Shiori Books entry sheet', 'しおりブックスのエントリーシート'],
    postingId: 'shiori-design-week',
    questionIds: ['selfPr', 'hobbies'],
    updatedDay: -7,
  },
  {
    id: 'common-sheet',
    title: ['My usual answers', 'よく聞かれる質問'],
    postingId: null,
    questionIds: ['selfPr', 'studies', 'hobbies'],
    updatedDay: -16,
  },
];
