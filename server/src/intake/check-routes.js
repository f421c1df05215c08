import { checkReceipt } from "@osr/domain/checks";
import { submission } from "@osr/domain/reports";
import { createSubmitCheck } from "./checks.js";

export default async function checkIntakeRoutes(app) {
  const submitCheck = createSubmitCheck(app.ctx);

  app.post(
    "/checks",
    {
      schema: {
        summary: "Store a filled checklist; a repeated clientId gives the stored one",
        body: submission,
        response: { 200: checkReceipt, 201: checkReceipt },
      },
    },
    async ({ user, body, headers }, reply) => {
      const language = headers["accept-language"] ?? user.language;
      const { created, receipt } = await submitCheck(user, body, language);
      return reply.code(created ? 201 : 200).send(receipt);
    },
  );
}
