import logo from '../../assets/brand/logo.png';
import alert from '../../assets/icons/alert.png';
import assistant from '../../assets/icons/assistant.png';
import humidity from '../../assets/icons/humidity.png';
import location from '../../assets/icons/location.png';
import protection from '../../assets/icons/protection.png';
import rain from '../../assets/icons/rain.png';
import report from '../../assets/icons/report.png';
import scan from '../../assets/icons/scan.png';
import scouting from '../../assets/icons/scouting.png';
import station from '../../assets/icons/station.png';
import sun from '../../assets/icons/sun.png';
import temperature from '../../assets/icons/temperature.png';
import treatment from '../../assets/icons/treatment.png';
import wind from '../../assets/icons/wind.png';
import leafForecast from '../../assets/leaves/forecast.png';
import leafHealthy from '../../assets/leaves/healthy.png';
import leafIncubating from '../../assets/leaves/incubating.png';
import leafProtected from '../../assets/leaves/protected.png';
import leafSporulating from '../../assets/leaves/sporulating.png';
import leafSymptoms from '../../assets/leaves/symptoms.png';
import leafWet from '../../assets/leaves/wet.png';
import clearDormantScene from '../../assets/scenes/clear-dormant.png';
import clearScene from '../../assets/scenes/clear.png';
import cloudyDormantScene from '../../assets/scenes/cloudy-dormant.png';
import cloudyScene from '../../assets/scenes/cloudy.png';
import nightDormantScene from '../../assets/scenes/night-dormant.png';
import nightScene from '../../assets/scenes/night.png';
import rainDormantScene from '../../assets/scenes/rain-dormant.png';
import rainScene from '../../assets/scenes/rain.png';
import vineBerries from '../../assets/vines/berries.png';
import vineBudburst from '../../assets/vines/budburst.png';
import vineDormant from '../../assets/vines/dormant.png';
import vineFlowering from '../../assets/vines/flowering.png';
import vineRipening from '../../assets/vines/ripening.png';
import vineSenescence from '../../assets/vines/senescence.png';
import vineShoots from '../../assets/vines/shoots.png';

export const SPRITES = {
  logo,
  alert,
  assistant,
  humidity,
  location,
  protection,
  rain,
  report,
  scan,
  scouting,
  station,
  sun,
  temperature,
  treatment,
  wind,
  leafForecast,
  leafHealthy,
  leafIncubating,
  leafProtected,
  leafSporulating,
  leafSymptoms,
  leafWet,
  vineBerries,
  vineBudburst,
  vineDormant,
  vineFlowering,
  vineRipening,
  vineSenescence,
  vineShoots,
} as const;

export type SpriteName = keyof typeof SPRITES;

export const SCENES = {
  clear: { growing: clearScene, dormant: clearDormantScene },
  cloudy: { growing: cloudyScene, dormant: cloudyDormantScene },
  rain: { growing: rainScene, dormant: rainDormantScene },
  night: { growing: nightScene, dormant: nightDormantScene },
} as const;

export type Sky = keyof typeof SCENES;
