/** Invented dialogue for two of the sample films. `<i>` marks a voice off screen. */

export type DialogueLine = [startSec: number, english: string, french: string, japanese: string];

// biome-ignore format: One line of dialogue per row.
export const AFTERGLOW_DIALOGUE: DialogueLine[] = [
	[2, "It's smaller than I remember.", "C'est plus petit que dans mon souvenir.", "思っていたより小さいね"],
	[6, "You were nine. Everything was enormous.", "Tu avais neuf ans. Tout était immense.", "九歳だったもの　何でも大きく見えたのよ"],
	[10, "The tide turns at six.", "La marée change à six heures.", "六時に潮が変わる"],
	[14, "Then we sign the papers at five.", "Alors on signe les papiers à cinq heures.", "じゃあ五時に書類にサインしよう"],
	[18, "Dad would have hated this.", "Papa aurait détesté ça.", "父さんが知ったら怒るよ"],
	[22, "Dad hated everything\nthat wasn't painted green.", "Papa détestait tout\nce qui n'était pas peint en vert.", "父さんは緑に塗ってない物は\n何でも嫌いだった"],
	[27, "<i>Ladies and gentlemen,\nthe carousel opens on Saturday!</i>", "<i>Mesdames et messieurs,\nle manège ouvre samedi !</i>", "<i>皆さま\n回転木馬は土曜日に開業します</i>"],
	[32, "What carousel?", "Quel manège ?", "回転木馬って？"],
	[36, "Ours, apparently.", "Le nôtre, apparemment.", "うちのらしいよ"],
	[41, "Did you check the tide table?", "Tu as regardé l'horaire des marées ?", "潮見表は確かめた？"],
	[45, "I checked the bank statement.\nThat was enough.", "J'ai regardé le relevé de compte.\nÇa m'a suffi.", "通帳なら確かめた\nそれで十分"],
	[50, "Someone has oiled the turnstile.", "Quelqu'un a huilé le tourniquet.", "誰かが入り口に油を差してる"],
	[54, "Nora, the lights are on.", "Nora, les lumières sont allumées.", "ノラ　明かりがついてる"],
	[59, "We cut the power in March.", "On a coupé le courant en mars.", "電気は三月に止めたはずよ"],
	[64, "Then whose cable is that?", "Alors à qui est ce câble ?", "じゃあ あのケーブルは誰の？"],
	[69, "It goes all the way to the bakery.", "Il va jusqu'à la boulangerie.", "パン屋まで続いてる"],
	[724, "One summer. That's all they're asking.", "Un été. C'est tout ce qu'ils demandent.", "ひと夏だけ　みんなの願いはそれだけ"],
	[728, "They aren't asking. They've printed tickets.", "Ils ne demandent rien. Les billets sont imprimés.", "お願いも何も もう切符を刷ってるわ"],
	[2506, "Can we row out to the last piling?", "On peut ramer jusqu'au dernier pilier ?", "最後の杭まで漕いでいける？"],
	[2510, "Not against this tide.", "Pas contre cette marée.", "この潮じゃ無理だ"],
	[3624, "I kept your side of the booth as it was.", "J'ai laissé ton côté du guichet tel quel.", "売り場のあなたの席 そのままにしてある"],
	[3629, "Even the radio?", "Même la radio ?", "ラジオも？"],
	[5288, "So, when do we go?", "Alors, on part quand ?", "それで いつ発つの？"],
	[5293, "We leave on the morning tide.", "On part avec la marée du matin.", "朝の潮で発とう"],
	[5298, "Which morning?", "Quel matin ?", "いつの朝？"],
	[5303, "Ask me in September.", "Redemande-moi en septembre.", "九月にまた聞いて"],
];

// biome-ignore format: One line of dialogue per row.
export const LOW_TIDE_DIALOGUE: DialogueLine[] = [
	[2, "How long does the sand stay dry?", "Le sable reste sec combien de temps ?", "砂の道はどれくらい持つの？"],
	[6, "Forty minutes. Fifty if the moon is kind.", "Quarante minutes. Cinquante si la lune le veut.", "四十分　月の機嫌がよければ五十分"],
	[10, "And nobody ever walks across?", "Et personne ne traverse jamais ?", "誰も渡らないの？"],
	[14, "The dog does.", "Le chien, si.", "犬は渡るよ"],
	[19, "What happened at the wedding, Gran?", "Qu'est-ce qui s'est passé au mariage, mamie ?", "おばあちゃん 結婚式で何があったの？"],
	[23, "They know what happened.", "Ils le savent très bien.", "向こうがよく知ってるさ"],
	[28, "<i>Low water at ten past four.\nWind light, from the south.</i>", "<i>Basse mer à seize heures dix.\nVent faible de secteur sud.</i>", "<i>干潮は四時十分\n南の風 弱く</i>"],
	[34, "Where are you going with that cake tin?", "Où vas-tu avec ce moule à gâteau ?", "そのケーキ型を持ってどこへ行くんだい"],
	[38, "It has their name on the bottom.", "Il y a leur nom dessous.", "底に向こうの名前が書いてあるの"],
	[43, "It was only a loan.", "Ce n'était qu'un prêt.", "ちょっと借りただけさ"],
	[47, "Since 1974?", "Depuis 1974 ?", "1974年から？"],
	[1610, "The water's coming back.", "L'eau remonte.", "潮が満ちてきた"],
	[1614, "Then you had better stay for supper.", "Alors autant rester dîner.", "なら夕飯を食べていきな"],
];
