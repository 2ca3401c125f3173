from hashmark.formats.base import PoolFormat
from hashmark.formats.bestbet import BestBet
from hashmark.formats.box import Box
from hashmark.formats.confidence import Confidence
from hashmark.formats.high5 import High5
from hashmark.formats.margin import Margin
from hashmark.formats.pickem import Pickem
from hashmark.formats.survivor import Survivor
from hashmark.formats.tdcalls import TouchdownCalls
from hashmark.formats.types import FormatKey

FORMATS: dict[FormatKey, PoolFormat] = {
    FormatKey.PICKEM: Pickem(),
    FormatKey.HIGH5: High5(),
    FormatKey.BESTBET: BestBet(),
    FormatKey.CONFIDENCE: Confidence(),
    FormatKey.MARGIN: Margin(),
    FormatKey.SURVIVOR: Survivor(),
    FormatKey.TDCALLS: TouchdownCalls(),
    FormatKey.BOX: Box(),
}
