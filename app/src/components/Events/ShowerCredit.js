import CreditLink from "@/components/Common/CreditLink";

const ShowerCredit = () => (
    <CreditLink url="https://www.imo.net/">
        Shower figures by the International Meteor Organization
    </CreditLink>
);

export default ShowerCredit;
