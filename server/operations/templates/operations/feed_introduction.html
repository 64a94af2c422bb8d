<p class="mb-4">
  Onglai checks each feed every hour, and winning-number feeds every two minutes on a draw
  afternoon. New articles and numbers arrive as drafts. Nothing is published without you.
</p>
