import AppText from "@/components/Common/AppText";

const Footnote = (props) => <AppText variant="bodySmall" tone="muted" {...props} />;

export default Footnote;
