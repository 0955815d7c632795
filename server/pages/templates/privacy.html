<p class="summary">{{summary}}</p>
{{#each sections}}
<section>
  <h2>{{title}}</h2>
  {{#each paragraphs}}
  <p>{{this}}</p>
  {{/each}}
</section>
{{/each}}
