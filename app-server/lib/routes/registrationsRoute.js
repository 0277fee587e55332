import { Router } from "express";

import { createRegistrationsController } from "../controllers/registrationsController.js";

export const registrationsRoute = (context) => {
    const { authorise, save, read, remove, removeLocation } =
        createRegistrationsController(context);
    return Router()
        .put("/:installId", authorise, save)
        .get("/:installId", authorise, read)
        .delete("/:installId", authorise, remove)
        .delete("/:installId/locations/:locationId", authorise, removeLocation);
};
