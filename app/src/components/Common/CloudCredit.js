import CreditLink from "./CreditLink";

/** Open-Meteo's licence asks for this link wherever its data is shown. */
const CloudCredit = () => (
    <CreditLink url="https://open-meteo.com/">Weather data by Open-Meteo.com</CreditLink>
);

export default CloudCredit;
