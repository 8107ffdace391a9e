import BERA from '@web3icons/core/svgs/networks/background/berachain.svg.js';
import HYPE from '@web3icons/core/svgs/networks/background/hyper-evm.svg.js';
import INJ from '@web3icons/core/svgs/networks/background/injective.svg.js';
import KAIA from '@web3icons/core/svgs/networks/background/kaia.svg.js';
import S from '@web3icons/core/svgs/networks/background/sonic.svg.js';
import TON from '@web3icons/core/svgs/networks/background/ton.svg.js';
import WLD from '@web3icons/core/svgs/networks/background/world.svg.js';
import ZK from '@web3icons/core/svgs/networks/background/zksync.svg.js';
import ONE_INCH from '@web3icons/core/svgs/tokens/background/1INCH.svg.js';
import AAVE from '@web3icons/core/svgs/tokens/background/AAVE.svg.js';
import ADA from '@web3icons/core/svgs/tokens/background/ADA.svg.js';
import ALGO from '@web3icons/core/svgs/tokens/background/ALGO.svg.js';
import APT from '@web3icons/core/svgs/tokens/background/APT.svg.js';
import AR from '@web3icons/core/svgs/tokens/background/AR.svg.js';
import ARB from '@web3icons/core/svgs/tokens/background/ARB.svg.js';
import ATOM from '@web3icons/core/svgs/tokens/background/ATOM.svg.js';
import AVAX from '@web3icons/core/svgs/tokens/background/AVAX.svg.js';
import AXS from '@web3icons/core/svgs/tokens/background/AXS.svg.js';
import BAT from '@web3icons/core/svgs/tokens/background/BAT.svg.js';
import BCH from '@web3icons/core/svgs/tokens/background/BCH.svg.js';
import BLUR from '@web3icons/core/svgs/tokens/background/BLUR.svg.js';
import BNB from '@web3icons/core/svgs/tokens/background/BNB.svg.js';
import BTC from '@web3icons/core/svgs/tokens/background/BTC.svg.js';
import CAKE from '@web3icons/core/svgs/tokens/background/CAKE.svg.js';
import CELO from '@web3icons/core/svgs/tokens/background/CELO.svg.js';
import CFX from '@web3icons/core/svgs/tokens/background/CFX.svg.js';
import CHZ from '@web3icons/core/svgs/tokens/background/CHZ.svg.js';
import COMP from '@web3icons/core/svgs/tokens/background/COMP.svg.js';
import CRV from '@web3icons/core/svgs/tokens/background/CRV.svg.js';
import DASH from '@web3icons/core/svgs/tokens/background/DASH.svg.js';
import DOGE from '@web3icons/core/svgs/tokens/background/DOGE.svg.js';
import DOT from '@web3icons/core/svgs/tokens/background/DOT.svg.js';
import DYDX from '@web3icons/core/svgs/tokens/background/DYDX.svg.js';
import EGLD from '@web3icons/core/svgs/tokens/background/EGLD.svg.js';
import ENJ from '@web3icons/core/svgs/tokens/background/ENJ.svg.js';
import ENS from '@web3icons/core/svgs/tokens/background/ENS.svg.js';
import EOS from '@web3icons/core/svgs/tokens/background/EOS.svg.js';
import ETC from '@web3icons/core/svgs/tokens/background/ETC.svg.js';
import ETH from '@web3icons/core/svgs/tokens/background/ETH.svg.js';
import FET from '@web3icons/core/svgs/tokens/background/FET.svg.js';
import FIL from '@web3icons/core/svgs/tokens/background/FIL.svg.js';
import FLOW from '@web3icons/core/svgs/tokens/background/FLOW.svg.js';
import GALA from '@web3icons/core/svgs/tokens/background/GALA.svg.js';
import GMX from '@web3icons/core/svgs/tokens/background/GMX.svg.js';
import GRT from '@web3icons/core/svgs/tokens/background/GRT.svg.js';
import HBAR from '@web3icons/core/svgs/tokens/background/HBAR.svg.js';
import ICP from '@web3icons/core/svgs/tokens/background/ICP.svg.js';
import IMX from '@web3icons/core/svgs/tokens/background/IMX.svg.js';
import IOTA from '@web3icons/core/svgs/tokens/background/IOTA.svg.js';
import JASMY from '@web3icons/core/svgs/tokens/background/JASMY.svg.js';
import JUP from '@web3icons/core/svgs/tokens/background/JUP.svg.js';
import KAS from '@web3icons/core/svgs/tokens/background/KAS.svg.js';
import KAVA from '@web3icons/core/svgs/tokens/background/KAVA.svg.js';
import KSM from '@web3icons/core/svgs/tokens/background/KSM.svg.js';
import LDO from '@web3icons/core/svgs/tokens/background/LDO.svg.js';
import LINK from '@web3icons/core/svgs/tokens/background/LINK.svg.js';
import LPT from '@web3icons/core/svgs/tokens/background/LPT.svg.js';
import LTC from '@web3icons/core/svgs/tokens/background/LTC.svg.js';
import LUNC from '@web3icons/core/svgs/tokens/background/LUNC.svg.js';
import MANA from '@web3icons/core/svgs/tokens/background/MANA.svg.js';
import MASK from '@web3icons/core/svgs/tokens/background/MASK.svg.js';
import MINA from '@web3icons/core/svgs/tokens/background/MINA.svg.js';
import MKR from '@web3icons/core/svgs/tokens/background/MKR.svg.js';
import MOVE from '@web3icons/core/svgs/tokens/background/MOVE.svg.js';
import NEAR from '@web3icons/core/svgs/tokens/background/NEAR.svg.js';
import NEO from '@web3icons/core/svgs/tokens/background/NEO.svg.js';
import OP from '@web3icons/core/svgs/tokens/background/OP.svg.js';
import ORDI from '@web3icons/core/svgs/tokens/background/ORDI.svg.js';
import PAXG from '@web3icons/core/svgs/tokens/background/PAXG.svg.js';
import PENDLE from '@web3icons/core/svgs/tokens/background/PENDLE.svg.js';
import PEPE from '@web3icons/core/svgs/tokens/background/PEPE.svg.js';
import POL from '@web3icons/core/svgs/tokens/background/POL.svg.js';
import PYTH from '@web3icons/core/svgs/tokens/background/PYTH.svg.js';
import QNT from '@web3icons/core/svgs/tokens/background/QNT.svg.js';
import QTUM from '@web3icons/core/svgs/tokens/background/QTUM.svg.js';
import RAY from '@web3icons/core/svgs/tokens/background/RAY.svg.js';
import RENDER from '@web3icons/core/svgs/tokens/background/RNDR.svg.js';
import ROSE from '@web3icons/core/svgs/tokens/background/ROSE.svg.js';
import RUNE from '@web3icons/core/svgs/tokens/background/RUNE.svg.js';
import SAND from '@web3icons/core/svgs/tokens/background/SAND.svg.js';
import SEI from '@web3icons/core/svgs/tokens/background/SEI.svg.js';
import SHIB from '@web3icons/core/svgs/tokens/background/SHIB.svg.js';
import SNX from '@web3icons/core/svgs/tokens/background/SNX.svg.js';
import SOL from '@web3icons/core/svgs/tokens/background/SOL.svg.js';
import SSV from '@web3icons/core/svgs/tokens/background/SSV.svg.js';
import STRK from '@web3icons/core/svgs/tokens/background/STRK.svg.js';
import STX from '@web3icons/core/svgs/tokens/background/STX.svg.js';
import SUI from '@web3icons/core/svgs/tokens/background/SUI.svg.js';
import SUSHI from '@web3icons/core/svgs/tokens/background/SUSHI.svg.js';
import TAO from '@web3icons/core/svgs/tokens/background/TAO.svg.js';
import THETA from '@web3icons/core/svgs/tokens/background/THETA.svg.js';
import TIA from '@web3icons/core/svgs/tokens/background/TIA.svg.js';
import TRB from '@web3icons/core/svgs/tokens/background/TRB.svg.js';
import TRX from '@web3icons/core/svgs/tokens/background/TRX.svg.js';
import UNI from '@web3icons/core/svgs/tokens/background/UNI.svg.js';
import USDC from '@web3icons/core/svgs/tokens/background/USDC.svg.js';
import VET from '@web3icons/core/svgs/tokens/background/VET.svg.js';
import XLM from '@web3icons/core/svgs/tokens/background/XLM.svg.js';
import XMR from '@web3icons/core/svgs/tokens/background/XMR.svg.js';
import XRP from '@web3icons/core/svgs/tokens/background/XRP.svg.js';
import XTZ from '@web3icons/core/svgs/tokens/background/XTZ.svg.js';
import YFI from '@web3icons/core/svgs/tokens/background/YFI.svg.js';
import ZEC from '@web3icons/core/svgs/tokens/background/ZEC.svg.js';
import ZEN from '@web3icons/core/svgs/tokens/background/ZEN.svg.js';
import ZIL from '@web3icons/core/svgs/tokens/background/ZIL.svg.js';
import ZRX from '@web3icons/core/svgs/tokens/background/ZRX.svg.js';

/** SVG markup by coin. Each icon is imported by path, because the package root has thousands. */
export const coinIcons: Partial<Record<string, string>> = {
  '1INCH': ONE_INCH,
  AAVE,
  ADA,
  ALGO,
  APT,
  AR,
  ARB,
  ATOM,
  AVAX,
  AXS,
  BAT,
  BCH,
  BERA,
  BLUR,
  BNB,
  BTC,
  CAKE,
  CELO,
  CFX,
  CHZ,
  COMP,
  CRV,
  DASH,
  DOGE,
  DOT,
  DYDX,
  EGLD,
  ENJ,
  ENS,
  EOS,
  ETC,
  ETH,
  FET,
  FIL,
  FLOW,
  GALA,
  GMX,
  GRT,
  HBAR,
  HYPE,
  ICP,
  IMX,
  INJ,
  IOTA,
  JASMY,
  JUP,
  KAIA,
  KAS,
  KAVA,
  KSM,
  LDO,
  LINK,
  LPT,
  LTC,
  LUNC,
  MANA,
  MASK,
  MINA,
  MKR,
  MOVE,
  NEAR,
  NEO,
  OP,
  ORDI,
  PAXG,
  PENDLE,
  PEPE,
  POL,
  PYTH,
  QNT,
  QTUM,
  RAY,
  RENDER,
  ROSE,
  RUNE,
  S,
  SAND,
  SEI,
  SHIB,
  SNX,
  SOL,
  SSV,
  STRK,
  STX,
  SUI,
  SUSHI,
  TAO,
  THETA,
  TIA,
  TON,
  TRB,
  TRX,
  UNI,
  USDC,
  VET,
  WLD,
  XLM,
  XMR,
  XRP,
  XTZ,
  YFI,
  ZEC,
  ZEN,
  ZIL,
  ZK,
  ZRX,
};
