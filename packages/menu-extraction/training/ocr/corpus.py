"""Generates menu-like text from the food knowledge base and Debian's word lists."""

import json
import re
import string
import unicodedata
from collections import defaultdict
from pathlib import Path
from random import Random

from alphabet import BASES, RAISED_MARK, is_encodable, split_clusters

PACKAGES_DIRECTORY = Path(__file__).resolve().parents[3]
MAX_WORD_COUNT = 40_000
WORD_LISTS = {
    "en": "dict/american-english",
    "es": "dict/spanish",
    "fr": "dict/french",
    "de": "dict/ngerman",
    "it": "dict/italian",
    "pt": "dict/portuguese",
    "nl": "dict/dutch",
    "tr": "hunspell/tr_TR.dic",
    "vi": "hunspell/vi_VN.dic",
    "ru": "hunspell/ru_RU.dic",
    "el": "hunspell/el_GR.dic",
    "th": "hunspell/th_TH.dic",
    "ko": "hunspell/ko.dic",
}
FUNCTION_WORDS = {
    "en": "with and & or of on a in the w/ served add our Chef's choice to I BBQ extra for",
    "es": "de con y al la a en o del ración ½ niños ¡Más ¿Qué menú",
    "fr": "de à la au aux et du d'œuf l'ail d'été où façon ou",
    "de": "mit und in auf vom dazu groß für oder u. süß",
    "it": "di con e al alla ai all'olio è più specialità",
    "pt": "de com e à ao da do na porção opções não três",
    "nl": "met en van of in één",
    "tr": "ve ile soslu çeşitleri ızgara içecek yağlı",
    "vi": "và với sốt đĩa phần tô",
    "ru": "с и из в на со под по-домашнему г мл шт",
    "el": "με και σε στο της ή",
    "th": "และ กับ บาท พิเศษ ธรรมดา จาน",
    "ko": "원 인분 추가 정식 세트 국내산 대 중 소 류",
    "ja": "の と 入り 定食 盛り合わせ セット 税込 自家製 円 各種 風 添え 〆 人前 本 個 大盛",
    "zh": "元 份 例 大 小 套餐 招牌 位 斤 類 类 碗 盤 隻 個 配 特色 精選",
}
COMMON_PRICE_FORMATS = "# # # #.## #.## #.## #,## #.# #.# #,- #.- #/# +# ### #^ #.^ $#^ #.##_#.##"
EURO_PRICE_FORMATS = "#,##_€ #,##€ €_#,## €#.## #€ €# #.##_€ #€## #,^_€"
PRICE_FORMATS = {
    "en": "$# $#.## $#.## $_#.## £#.## £# €#.## ##¢ ₹### .##",
    "pt": "R$_#,## R$#,## #,##€ #,##_€",
    "tr": "##₺ ###_₺ ₺### ###_TL ₺#,##",
    "vi": "#.000 #.000đ #,000 #k #K #.000₫ #.000_VNĐ",
    "ru": "###_₽ ###₽ ###_р. ###_руб. ### ####_₸ ###/##",
    "th": "##.- ฿## ###฿ ##_บาท",
    "ko": "#,000 #,#00원 ₩#,000 #.# #000",
    "ja": "##0円 ¥##0 ¥1,##0 1,###円 (税込###円) %%〇円 %%〇",
    "zh": "#元 #元/份 ¥# $### ##0元 %十元",
}
"""`#` is a number, `_` a space, `^` raised cents and `%` a Han numeral."""
QUANTITY_FORMATS = '#. #) (#) ###_g ###ml 0,##_l #oz #" #:## #% #-# #× (#_pcs) ###-#### ¼ ½ ¾'
CJK_LANGUAGES = ("zh", "ja", "ko")
UNSPACED_LANGUAGES = (*CJK_LANGUAGES, "th")


def read_food_names() -> dict[str, list[str]]:
    names: dict[str, list[str]] = defaultdict(list)

    def collect_names(record: dict) -> dict:
        if isinstance(record.get("names"), dict):
            for language, spellings in record["names"].items():
                names[language] += filter(is_encodable, spellings)
        return record

    for path in sorted((PACKAGES_DIRECTORY / "food-analysis/data").rglob("*.json")):
        json.loads(path.read_text(), object_hook=collect_names)
    return names


def read_word_lists(root: Path, random: Random) -> dict[str, list[str]]:
    words = {}
    for language, path in WORD_LISTS.items():
        text = (root / "usr/share" / path).read_text("iso8859-7" if language == "el" else "utf8")
        lines = random.choices(text.splitlines(), k=MAX_WORD_COUNT)
        words[language] = [unicodedata.normalize("NFC", line.split("/")[0]) for line in lines]
    edict = (root / "usr/share/edict/edict").read_text("euc-jp").splitlines()
    words["ja"] = [line.split()[0] for line in edict if "(P)" in line]
    words["ja"] += [line.split()[0] for line in edict if "(food)" in line] * 8
    jieba = (root / "usr/lib/python3/dist-packages/jieba/dict.txt").read_text().splitlines()
    words["zh"] = [word for word, count, _ in map(str.split, jieba) if int(count) > 200]
    return {language: list(filter(is_encodable, items)) for language, items in words.items()}


def raise_text(text: str) -> str:
    return "".join(character + RAISED_MARK for character in text)


class Corpus:
    def __init__(self, root: Path, pretrained_characters: set[str], random: Random) -> None:
        self.random = random
        self.food_names = read_food_names()
        self.words = read_word_lists(root, random)
        self.names_by_new_character: dict[str, list[list[str]]] = {}
        for language, names in self.food_names.items():
            groups = defaultdict(list)
            for name in names if language == "zh" else names + self.words[language][-3000:]:
                for character in sorted(set(name) - pretrained_characters):
                    groups[character].append(name)
            self.names_by_new_character[language] = list(groups.values()) or [names]

    def generate_number(self, formats: str) -> str:
        random = self.random

        def generate_digits(match: re.Match[str]) -> str:
            is_fraction = match.string[: match.start()].endswith((".", ","))
            if match[0] == "#" and not is_fraction:
                return str(random.randint(1, random.choice([9, 19, 99])))
            digits = "".join(random.choices(string.digits, k=len(match[0])))
            is_cents = is_fraction and len(digits) == 2
            return random.choice([digits, digits, "00", "50", "95", "99"]) if is_cents else digits

        text = re.sub("#+", generate_digits, random.choice(formats.split()))
        text = re.sub(r"(?<!\d)%", lambda _: random.choice("一二三四五六七八九"), text)
        cents = random.choice(["95", "99", "50", f"{random.randrange(100):02}"])
        return text.replace("^", raise_text(cents)).replace("_", " ")

    def generate_price(self, language: str) -> str:
        local_formats = PRICE_FORMATS.get(language, EURO_PRICE_FORMATS)
        return self.generate_number(self.random.choice([COMMON_PRICE_FORMATS, local_formats]))

    def generate_codes(self) -> str:
        random = self.random
        codes = random.choice(
            ["123456789", "ABCDEFGHLMNO", "acdefgi", ["V", "GF", "VG", "v", "gf"]]
        )
        text = ",".join(random.sample(codes, random.randint(1, 3)))
        return random.choice([f" ({text})", f" {text}", raise_text(text), raise_text(f"({text})")])

    def generate_term(self, language: str) -> str:
        random = self.random
        source = random.choices(
            ["food", "new", "word", "function", "english", "quantity", "symbols"],
            [36, 22 if language in CJK_LANGUAGES else 10, 25, 15, 2, 3, 1],
        )[0]
        if source == "quantity":
            return self.generate_number(QUANTITY_FORMATS)
        if source == "symbols":
            return "".join(random.sample(BASES[3 : BASES.index("、")], 3))
        return random.choice(
            {
                "food": self.food_names[language],
                "new": random.choice(self.names_by_new_character[language]),
                "word": self.words[language],
                "function": FUNCTION_WORDS[language].split(),
                "english": self.food_names["en"],
            }[source]
        )

    def generate_phrase(self, language: str, cluster_count: int) -> str:
        random = self.random
        separators = [" "] * 26 + [", "] * 6 + [" - ", "-", "/", " / ", ". ", ": ", " · ", " | "]
        separators += [" + ", "* ", "! "]
        brackets = ["()"] * 6 + ['""', "[]", "«»"]
        if language in UNSPACED_LANGUAGES:
            separators = [""] * 24 + [" ", "/", "·", "+", ", "]
            separators += [" "] * 8 if language in ("ko", "th") else ["、", "。"]
            brackets = ["()"] * 6 + ["【】", "「」"]
        text = ""
        while len(text) < cluster_count:
            term = self.generate_term(language)
            text += term.join(random.choice(brackets)) if random.random() < 0.05 else term
            text += random.choice(separators)
        upper_text = text.replace("i", "İ") if language == "tr" else text
        if language == "el":
            upper_text = upper_text.translate(str.maketrans("άέήίόύώ", "αεηιουω"))
        text = random.choice(
            [text, upper_text.upper()] * 2 + [text.capitalize(), string.capwords(text)]
        )
        return "".join(split_clusters(text)[: cluster_count + 3]).strip()

    def generate_line(self, language: str) -> str:
        """Returns one line. A tab stands for a wide gap, with or without leader dots."""
        random = self.random
        if random.random() < 0.14:
            return self.generate_price(language)
        cluster_count = random.randint(1, 9 if language in CJK_LANGUAGES else 30)
        text = self.generate_phrase(language, cluster_count)
        if language not in UNSPACED_LANGUAGES and random.random() < 0.07:
            text += self.generate_codes()
        if random.random() < 0.05:
            text = self.generate_number("#._ #. #_ #)_ ·_ -_ *") + text
        if random.random() < 0.2:
            text += random.choice("  \t") + self.generate_price(language)
        return text if text and is_encodable(text) else self.generate_line(language)
