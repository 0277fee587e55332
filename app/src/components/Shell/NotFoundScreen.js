import { router } from "expo-router";

import Prompt from "@/components/Common/Prompt";
import Screen from "@/components/Common/Screen";

const NotFoundScreen = () => (
    <Screen title="Not found">
        <Prompt
            title="There is nothing here"
            detail="The link may be old or mistyped."
            action="Go to Tonight"
            onAction={() => router.dismissTo("/")}
        />
    </Screen>
);

export default NotFoundScreen;
