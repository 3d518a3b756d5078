@import "../../apps/mobile/global.css";

@source "./*.tsx";
